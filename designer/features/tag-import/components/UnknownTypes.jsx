import { DATA_TYPES } from '@lineside/core/project/dataTypes.js';
import Field from '../../../components/Field';
import Select from '../../../components/Select';
import { modbusMap } from '../formats/modbus/modbusMap.js';
import { TYPE_CHOICES } from '../reading/typeChoices.js';

// With more than these, the wrong column was taken for the type.
const MOST_SHOWN = 40;

export default function UnknownTypes({ tagList: { list, answers, answer } }) {
    if (list.unknownTypes.length === 0) {
        return null;
    }
    const choices = list.format === modbusMap ? TYPE_CHOICES : DATA_TYPES;
    const options = [
        { value: undefined, label: 'Skip these rows' },
        ...choices.map((value) => ({ value, label: value })),
    ];
    return (
        <>
            <h3 className="sectionLabel">Unknown types</h3>
            {list.unknownTypes.slice(0, MOST_SHOWN).map((text) => (
                <Field
                    key={text}
                    label={`“${text}”`}
                    control={Select}
                    options={options}
                    value={answers.types?.get(text)}
                    onChange={(value) => answer('types', new Map(answers.types).set(text, value))}
                />
            ))}
        </>
    );
}
