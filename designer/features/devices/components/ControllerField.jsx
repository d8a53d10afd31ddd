import { PRESETS } from '@lineside/core/protocols/presets.js';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import Field from '../../../components/Field';
import Select from '../../../components/Select';

const OTHER = { value: undefined, label: 'Other' };

/** A project keeps only the options, so controllers that share theirs are one choice. */
function choicesFor(protocol) {
    const cleared = Object.fromEntries(PROTOCOLS[protocol].wayInOptions.map((name) => [name, undefined]));
    const alike = Map.groupBy(PRESETS[protocol], ({ options }) => JSON.stringify(options));
    return [...alike.values()].map((presets) => ({
        value: { ...cleared, ...presets[0].options },
        label: presets.map(({ name }) => name).join(' or '),
    }));
}

/** Sets the options that reach a controller, and shows which one the device's options are for. */
export default function ControllerField({ protocol, option, onChange }) {
    function holds([name, wanted]) {
        const { value, fallback } = option(name);
        return (value ?? fallback) === (wanted ?? fallback);
    }

    const choices = choicesFor(protocol);
    const matching = choices.find(({ value }) => Object.entries(value).every(holds));
    return (
        <Field
            label="Controller"
            control={Select}
            options={matching ? choices : [...choices, OTHER]}
            value={matching?.value}
            onChange={onChange}
        />
    );
}
