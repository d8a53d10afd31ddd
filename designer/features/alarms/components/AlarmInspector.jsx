import { alarmFaults } from '@lineside/core/project/rules.js';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Trash from 'lucide-react-native/icons/trash';
import Columns from '../../../components/Columns';
import Field from '../../../components/Field';
import FieldNote from '../../../components/FieldNote';
import IconButton from '../../../components/IconButton';
import NumberInput from '../../../components/NumberInput';
import Select from '../../../components/Select';
import SidePanel from '../../../components/SidePanel';
import { choicesOf } from '../../../constants/choices';
import { addItem } from '../../../services/addItem';
import { edit } from '../../../services/projectStore';
import { checkAlarm, tagOf } from '../../../utils/checks';
import { fieldsOf } from '../../../utils/fieldProps';
import { withChanged, withRemoved } from '../../../utils/lists';
import TagButton from '../../tags/components/TagButton';
import { CONDITION_WORDS, SEVERITY_WORDS } from '../utils/alarmWords';

const SEVERITY_HINTS = {
    info: 'Listed, but not pushed.',
    warning: 'Listed, and pushed through a gateway.',
    critical: 'Sounds, and is pushed again until it is acknowledged.',
};

function refusalOf(tag) {
    return alarmFaults({ condition: 'true' }, tag)[0]?.error;
}

export default function AlarmInspector({ alarm, project }) {
    const { value, faults } = checkAlarm(alarm, project);
    const change = (changes) => edit((current) => withChanged(current, 'alarms', alarm.id, changes));
    const field = fieldsOf(alarm, faults, change, value);
    const hasThreshold = alarm.condition !== 'true' || faults.threshold || faults.deadband;

    function handleTag(tagId) {
        change(tagOf(project, tagId).dataType === 'bool' ? { tagId, condition: 'true' } : { tagId });
    }

    return (
        <SidePanel
            title="Alarm"
            actions={
                <>
                    <IconButton
                        icon={CopyPlus}
                        label="Duplicate alarm"
                        onClick={() => addItem('alarms', () => ({ ...alarm, id: crypto.randomUUID() }), 'text')}
                    />
                    <IconButton
                        icon={Trash}
                        label="Delete alarm"
                        onClick={() => edit((current) => withRemoved(current, 'alarms', [alarm.id]))}
                    />
                </>
            }
        >
            <Field {...field('text')} hint="What the operator reads: “Pump 1 too hot”." />
            <Field {...field('tagId')} control={TagButton} refusalOf={refusalOf} onChange={handleTag} />
            <Columns>
                <Field {...field('condition')} control={Select} options={choicesOf(CONDITION_WORDS)} />
                {hasThreshold && <Field {...field('threshold')} control={NumberInput} />}
            </Columns>
            <Field
                {...field('severity')}
                control={Select}
                options={choicesOf(SEVERITY_WORDS)}
                hint={SEVERITY_HINTS[value.severity]}
            />
            <Field {...field('advice')} as="textarea" rows={4} hint="What to do about it, shown with the alarm." />
            <h4 className="sectionLabel">Against chatter</h4>
            <Columns>
                <Field {...field('delayMs')} control={NumberInput} />
                {hasThreshold && <Field {...field('deadband')} control={NumberInput} />}
            </Columns>
            <FieldNote hint="It is raised once the condition has held for the delay, and clears once the value is back by the deadband. Threshold and deadband are in the tag’s unit." />
        </SidePanel>
    );
}
