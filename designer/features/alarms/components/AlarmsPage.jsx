import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import SummaryRow from '../../../components/SummaryRow';
import TablePage from '../../../components/TablePage';
import useProject from '../../../hooks/useProject';
import useSearch from '../../../hooks/useSearch';
import useView from '../../../hooks/useView';
import { addItem } from '../../../services/addItem';
import { checkAlarm, tagOf } from '../../../utils/checks';
import { byId } from '../../../utils/lists';
import { newAlarm } from '../../../utils/newItems';
import { conditionText } from '../utils/alarmWords';
import AlarmInspector from './AlarmInspector';
import Severity from './Severity';

const COLUMNS = [
    { title: 'Severity', width: '126px' },
    { title: 'Text', width: 'minmax(160px, 3fr)' },
    { title: 'Tag', width: 'minmax(130px, 2fr)' },
    { title: 'Raised when it', width: 'minmax(130px, 1.5fr)' },
];

function addAlarm() {
    addItem('alarms', newAlarm, 'text');
}

export default function AlarmsPage() {
    const project = useProject();
    const found = useSearch(
        project.alarms,
        ({ text, severity, tagId }) => `${text} ${severity} ${tagOf(project, tagId)?.name ?? ''}`,
    );
    const [selectedId] = useView('selectedIds');
    const selected = byId(project.alarms).get(selectedId) ?? found.rows[0];

    function renderRow(alarm) {
        const { value, faults } = checkAlarm(alarm, project);
        const tag = tagOf(project, alarm.tagId);
        return (
            <SummaryRow id={alarm.id} isSelected={alarm === selected} faults={faults}>
                <Severity severity={value.severity} />
                <span className="oneLine">{value.text}</span>
                <span className="oneLine secondary">{tag?.name}</span>
                <span className="oneLine secondary">{conditionText(value, tag)}</span>
            </SummaryRow>
        );
    }

    return (
        <>
            <TablePage
                title="Alarms"
                noun="alarm"
                found={found}
                columns={COLUMNS}
                renderRow={renderRow}
                actions={<Button label="Add alarm" icon={Plus} onClick={addAlarm} />}
                empty={
                    <EmptyState
                        icon={Bell}
                        title="No alarms yet"
                        hint="An alarm watches one tag, and calls the operator when it passes a limit or turns on."
                    >
                        <Button label="Add alarm" icon={Plus} variant="primary" onClick={addAlarm} />
                    </EmptyState>
                }
            />
            {selected && <AlarmInspector key={selected.id} alarm={selected} project={project} />}
        </>
    );
}
