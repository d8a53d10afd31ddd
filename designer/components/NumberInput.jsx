import { useState } from 'react';
import { readNumber } from '../utils/numberText';
import TextInput from './TextInput';

/** Reports a number, undefined when it is empty, or the text if that is no number. */
export default function NumberInput({ value, onChange, read = readNumber, write = String, ...inputProps }) {
    // "1." and "1.50" stay as typed until the field is left.
    const [typed, setTyped] = useState(null);
    const written = typeof value === 'number' ? write(value) : String(value ?? '');

    function handleChange(text) {
        setTyped(text);
        onChange(read(text));
    }

    return (
        <TextInput
            value={typed !== null && read(typed) === value ? typed : written}
            onChange={handleChange}
            onBlur={() => setTyped(null)}
            {...inputProps}
        />
    );
}
