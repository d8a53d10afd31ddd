import { nameOf } from '@lineside/mobile/features/runner/elements/elementState';
import { readEntry } from '@lineside/mobile/features/runner/utils/numberEntry';
import { useId, useState } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Dialog from '../../../components/Dialog';
import Field from '../../../components/Field';
import NumberInput from '../../../components/NumberInput';

/** Stands in for the app's keypad, and for its slide to confirm. */
export default function WriteDialog({ drawn, onNumber, onConfirm, onClose }) {
    const { element, tag } = drawn;
    const formId = useId();
    const [typed, setTyped] = useState();
    const entry = element.kind === 'numericInput' ? readEntry(element, tag, String(typed)) : null;

    function handleSubmit(event) {
        event.preventDefault();
        onClose();
        if (entry) {
            onNumber(tag.id, entry.value);
        } else {
            onConfirm(drawn);
        }
    }

    return (
        <Dialog
            title={nameOf(element, tag)}
            width={380}
            onClose={onClose}
            actions={
                <Button
                    type="submit"
                    form={formId}
                    label={entry ? 'Set' : 'Confirm'}
                    variant="primary"
                    disabled={Boolean(entry?.error)}
                />
            }
        >
            <form id={formId} hidden={!entry} onSubmit={handleSubmit}>
                {entry && (
                    <Field
                        label="New value"
                        control={NumberInput}
                        value={typed}
                        error={typed === undefined ? undefined : entry.error?.message}
                        onChange={setTyped}
                    />
                )}
            </form>
            {element.critical && (
                <Banner message="This element is critical. In the app, the operator slides to confirm." />
            )}
        </Dialog>
    );
}
