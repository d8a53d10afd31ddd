import { isNumeric } from '@lineside/core/project/dataTypes.js';
import Banner from '../../../components/Banner';
import Checkbox from '../../../components/Checkbox';
import Choices from '../../../components/Choices';
import Columns from '../../../components/Columns';
import Field from '../../../components/Field';
import NumberInput from '../../../components/NumberInput';
import Select from '../../../components/Select';
import SidePanel from '../../../components/SidePanel';
import { KINDS } from '../../../constants/kinds';
import { checkElement, tagOf } from '../../../utils/checks';
import { fieldsOf } from '../../../utils/fieldProps';
import { byId, namedChoices } from '../../../utils/lists';
import TagButton from '../../tags/components/TagButton';
import { bindElement, changeElement, changeKind } from '../services/elementCommands';
import { layoutHint } from '../utils/layoutHint';
import { PICKER_RULES } from '../utils/pickerRules';
import SelectionActions from './SelectionActions';

const BOX_FIELDS = ['x', 'y', 'w', 'h'];
const KIND_CHOICES = Object.entries(KINDS).map(([value, { name }]) => ({ value, label: name }));

const ACTIONS = [
    { value: 'pulse', label: 'Pulse', hint: 'On, and off again a moment later.' },
    { value: 'set', label: 'Set', hint: 'On only. The PLC turns it off.' },
    { value: 'hold', label: 'Hold', hint: 'On while pressed. Give it a timeout in the PLC.' },
];

export default function ElementInspector({ draft, screen, project }) {
    const { value: element, faults } = checkElement(draft, project);
    const field = fieldsOf(draft, faults, (changes) => changeElement(draft.id, changes), element);
    const hint = layoutHint(element, screen);
    const tag = tagOf(project, element.tagId);
    const usualLabel = (tag ?? byId(project.screens).get(element.targetScreenId))?.name;
    // An opened file can have a wrong value in a field that this kind does not use.
    const has = (name) => [...BOX_FIELDS, ...KINDS[element.kind].fields].includes(name) || name in faults;
    const numbers = (...names) => (
        <Columns>
            {names.filter(has).map((name) => (
                <Field key={name} {...field(name)} control={NumberInput} />
            ))}
        </Columns>
    );

    return (
        <SidePanel title={KINDS[element.kind].name} actions={<SelectionActions />}>
            {hint && <Banner tone="warning" message={hint} />}
            {has('tagId') && (
                <Field
                    {...field('tagId')}
                    control={TagButton}
                    {...PICKER_RULES[element.kind]}
                    onChange={(tagId) => bindElement(element, tagId)}
                />
            )}
            {has('targetScreenId') && (
                <Field {...field('targetScreenId')} control={Select} options={namedChoices(project.screens)} />
            )}
            <Field {...field('label')} fallback={usualLabel} />
            {has('format') && (isNumeric(tag?.dataType) || faults.format) && (
                <Field {...field('format')} fallback="Automatic" hint="0 shows whole numbers, and 0.00 two decimals." />
            )}
            {numbers('min', 'max')}
            {has('action') && <Choices {...field('action')} options={ACTIONS} />}
            {numbers('onValue', 'offValue')}
            {has('critical') && <Checkbox {...field('critical')} hint="The operator slides to confirm each write." />}
            <h4 className="sectionLabel">Layout</h4>
            {numbers('x', 'y')}
            {numbers('w', 'h')}
            <Field
                {...field('kind')}
                control={Select}
                options={KIND_CHOICES}
                onChange={(kind) => changeKind(element, kind)}
            />
        </SidePanel>
    );
}
