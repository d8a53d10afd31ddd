import { isReadOnlyArea } from '@lineside/core/project/binding.js';
import { clsx } from 'clsx';
import Checkbox from '../../../components/Checkbox';
import TableRow from '../../../components/TableRow';
import { AREA_CHOICES } from '../../../constants/choices';
import { FIELD_NAMES } from '../../../constants/fieldNames';
import { changesProject } from '../utils/planImport.js';
import styles from './PreviewTable.module.css';

export const STATUS_NAMES = { added: 'Added', updated: 'Updated', unchanged: 'Unchanged', skipped: 'Skipped' };

const SHOWN_DIGITS = 5;

function areaName(area) {
    return AREA_CHOICES.find(({ value }) => value === area)?.label;
}

function typeText({ dataType, length, wordOrder }) {
    return dataType === 'string' && length ? `string[${length}]` : [dataType, wordOrder].filter(Boolean).join(' ');
}

function scalingText({ scale, offset, unit }) {
    const short = (number) => Number(number.toPrecision(SHOWN_DIGITS));
    const parts = [
        scale !== 1 && `× ${short(scale)}`,
        offset !== 0 && `${offset < 0 ? '−' : '+'} ${short(Math.abs(offset))}`,
        unit,
    ];
    return parts.filter(Boolean).join(' ');
}

function changeText({ field, from, to }) {
    const valueText = (value = '') => {
        if (typeof value === 'boolean') {
            return value ? 'yes' : 'no';
        }
        return (field === 'area' ? areaName(value) : String(value)) || 'none';
    };
    return `${FIELD_NAMES[field]}: ${valueText(from)} → ${valueText(to)}`;
}

function Cell({ text, children = text }) {
    return (
        <span className="oneLine" title={text}>
            {children}
        </span>
    );
}

export default function PreviewRow({ row, plan }) {
    const { status, line, name, tag, reason, changes = [] } = row;
    const note = reason ?? changes.map(changeText).join(' · ');
    return (
        <TableRow details={note && <p className={styles.note}>{note}</p>}>
            <span className={styles.box}>
                {changesProject(row) && (
                    <Checkbox
                        isBare
                        label={`Import ${name}`}
                        value={plan.isTicked(row)}
                        onChange={(value) => plan.tick([row], value)}
                    />
                )}
            </span>
            <span className="secondary">{line}</span>
            <span className={clsx(styles.status, styles[status])}>{STATUS_NAMES[status]}</span>
            <Cell text={name} />
            {tag && (
                <Cell text={tag.address}>
                    <span className="mono">{tag.address}</span>{' '}
                    <span className={styles.area}>{areaName(tag.area)}</span>
                </Cell>
            )}
            {tag && <Cell text={typeText(tag)} />}
            {tag && <Cell text={scalingText(tag)} />}
            {tag && (
                <Checkbox
                    isBare
                    label={`${name} is writable`}
                    value={tag.writable}
                    disabled={isReadOnlyArea(tag.area)}
                    onChange={(value) => plan.makeWritable([row], value)}
                />
            )}
        </TableRow>
    );
}
