import { isReadOnlyArea } from '@lineside/core/project/binding.js';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import Checkbox from '../../../components/Checkbox';
import EmptyState from '../../../components/EmptyState';
import SearchBox from '../../../components/SearchBox';
import SegmentedTabs from '../../../components/SegmentedTabs';
import Table from '../../../components/Table';
import { search } from '../../../utils/search';
import { changesProject } from '../utils/planImport.js';
import PreviewRow, { STATUS_NAMES } from './PreviewRow';
import styles from './PreviewTable.module.css';

const FILTER_NAMES = { all: 'All', ...STATUS_NAMES };

function rowsWith(filter, rows) {
    return filter === 'all' ? rows : rows.filter(({ status }) => status === filter);
}

function searchTextOf({ name, tag, reason }) {
    return tag ? `${name} ${tag.address} ${tag.dataType}` : `${name} ${reason}`;
}

function BoxForAll({ label, rows, isSet, onSet }) {
    const isEmpty = rows.length === 0;
    return (
        <Checkbox
            isBare
            label={label}
            disabled={isEmpty}
            value={!isEmpty && rows.every(isSet)}
            onChange={(value) => onSet(rows, value)}
        />
    );
}

export default function PreviewTable({ plan }) {
    const [filter, setFilter] = useState('all');
    const [query, setQuery] = useState('');
    const found = useMemo(() => search(plan.rows, query, searchTextOf), [plan.rows, query]);
    const shown = rowsWith(filter, found);

    const filters = Object.entries(FILTER_NAMES).map(([value, name]) => ({
        value,
        label: `${name} ${rowsWith(value, found).length.toLocaleString('en')}`,
    }));
    const tickAll = (
        <BoxForAll
            label="Import all shown"
            rows={shown.filter(changesProject)}
            isSet={plan.isTicked}
            onSet={plan.tick}
        />
    );
    const allWritable = (
        <label className={styles.headerBox}>
            <BoxForAll
                label="All shown are writable"
                rows={shown.filter(({ tag }) => tag && !isReadOnlyArea(tag.area))}
                isSet={({ tag }) => tag.writable}
                onSet={plan.makeWritable}
            />
            Writable
        </label>
    );
    const columns = [
        { title: tickAll, width: '36px' },
        { title: 'Line', width: '62px' },
        { title: 'Result', width: '108px' },
        { title: 'Name', width: 'minmax(120px, 1fr)' },
        { title: 'Address', width: 'minmax(100px, 186px)' },
        { title: 'Type', width: '116px' },
        { title: 'Scale and unit', width: '124px' },
        { title: allWritable, width: '96px' },
    ];

    return (
        <div className={styles.frame}>
            <div className={styles.tools}>
                <SegmentedTabs label="Rows to show" options={filters} value={filter} onChange={setFilter} />
                <SearchBox label="Search rows" value={query} onChange={setQuery} />
            </div>
            {shown.length > 0 ? (
                <Table
                    key={`${filter} ${query}`}
                    label="Rows of the file"
                    columns={columns}
                    rows={shown}
                    keyOf={(_row, index) => index}
                    renderRow={(row) => <PreviewRow row={row} plan={plan} />}
                />
            ) : (
                <EmptyState
                    icon={SearchX}
                    title="No rows here"
                    hint="Choose another group above, or change the search."
                />
            )}
        </div>
    );
}
