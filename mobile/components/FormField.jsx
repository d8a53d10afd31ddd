import { Controller, useFormContext } from 'react-hook-form';
import Field from './Field';

/** A `Field` of the surrounding react-hook-form. Once it shows an error, it is checked again with every key. */
export default function FormField({ name, ...fieldProps }) {
    const { trigger } = useFormContext();

    function renderField({ field: { ref, value, onBlur, onChange }, fieldState: { error } }) {
        function handleChangeText(text) {
            onChange(text);
            if (error) {
                trigger(name);
            }
        }
        return (
            <Field
                ref={ref}
                value={value}
                error={error?.message}
                onBlur={onBlur}
                onChangeText={handleChangeText}
                {...fieldProps}
            />
        );
    }

    return <Controller key={name} name={name} render={renderField} />;
}
