import { select } from '../services/viewStore';
import TableRow from './TableRow';

/** A row that is edited in the side panel. A click or Enter selects it. */
export default function SummaryRow({ id, ...rowProps }) {
    function handleKeyDown({ key }) {
        if (key === 'Enter') {
            select([id]);
        }
    }

    return (
        <TableRow
            tabIndex={0}
            aria-current={rowProps.isSelected}
            onClick={() => select([id])}
            onKeyDown={handleKeyDown}
            {...rowProps}
        />
    );
}
