import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useMemo } from 'react';
import Button from '../../../components/Button';
import Checkbox from '../../../components/Checkbox';
import EmptyState from '../../../components/EmptyState';
import TablePage from '../../../components/TablePage';
import useProject from '../../../hooks/useProject';
import useSearch from '../../../hooks/useSearch';
import { addItem } from '../../../services/addItem';
import { newTag } from '../../../utils/newItems';
import { countUses } from '../../../utils/uses';
import AddDeviceButton from '../../devices/components/AddDeviceButton';
import ExportTagsButton from '../../tag-import/components/ExportTagsButton';
import ImportTagsButton from '../../tag-import/components/ImportTagsButton';
import useTicks from '../hooks/useTicks';
import { searchTextOf } from '../utils/tagText';
import TagRow from './TagRow';
import TickedTagsBar from './TickedTagsBar';

function columnsOf({ tickAll, hasSeveralDevices, hasModbus }) {
    return [
        { title: tickAll, width: '32px' },
        { title: 'Name', width: 'minmax(150px, 3fr)' },
        hasSeveralDevices && { title: 'Device', width: 'minmax(124px, 1.5fr)' },
        { title: 'Address', width: hasModbus && !hasSeveralDevices ? 'minmax(92px, 1fr)' : 'minmax(130px, 3fr)' },
        hasModbus && { title: 'Area', width: '146px' },
        hasModbus && { title: 'Wire offset', width: 'minmax(88px, 1fr)' },
        { title: 'Type', width: '88px' },
        { title: 'Writable', width: '66px' },
        { title: 'Scale', width: 'minmax(58px, 0.7fr)' },
        { title: 'Offset', width: 'minmax(56px, 0.7fr)' },
        { title: 'Unit', width: 'minmax(56px, 0.7fr)' },
        { title: 'Used', width: '44px' },
        { title: '', width: '64px' },
    ].filter(Boolean);
}

export default function TagsPage() {
    const { devices, tags, screens, alarms } = useProject();
    const found = useSearch(tags, (tag) => searchTextOf(tag, devices));
    const { tickedIds, tickedRows, tick, tickAll } = useTicks(found.rows);
    const useCounts = useMemo(() => countUses(screens, alarms), [screens, alarms]);
    const hasModbus = devices.some(({ protocol }) => protocol === 'modbus');

    const addButton =
        devices.length > 0 ? (
            <Button label="Add tag" icon={Plus} onClick={() => addItem('tags', newTag, 'name')} />
        ) : (
            <AddDeviceButton />
        );

    return (
        <TablePage
            title="Tags"
            noun="tag"
            found={found}
            columns={columnsOf({
                tickAll: (
                    <Checkbox
                        isBare
                        label="Select all"
                        value={tickedRows.length === found.rows.length}
                        onChange={tickAll}
                    />
                ),
                hasSeveralDevices: devices.length > 1,
                hasModbus,
            })}
            renderRow={(tag) => (
                <TagRow
                    tag={tag}
                    devices={devices}
                    hasModbus={hasModbus}
                    uses={useCounts.get(tag.id)}
                    isTicked={tickedIds.has(tag.id)}
                    onTick={tick}
                />
            )}
            actions={
                <>
                    <ImportTagsButton />
                    <ExportTagsButton />
                    {addButton}
                </>
            }
            empty={
                <EmptyState
                    icon={Tags}
                    title="No tags yet"
                    hint="Import the list from TIA Portal, Studio 5000, Kepware or a Modbus map, or type the tags in."
                >
                    <ImportTagsButton variant="primary" />
                    {addButton}
                </EmptyState>
            }
            footer={found.rows.length > 0 && <TickedTagsBar tags={tickedRows} />}
        />
    );
}
