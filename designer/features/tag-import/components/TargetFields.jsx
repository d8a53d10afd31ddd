import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import Field from '../../../components/Field';
import Select from '../../../components/Select';
import { WORD_ORDER_CHOICES } from '../../../constants/choices';
import useProject from '../../../hooks/useProject';
import { checkDevice } from '../../../utils/checks';
import { devicesFor, NEW_DEVICE, NO_DEVICE } from '../utils/targets.js';

export default function TargetFields({
    target,
    isOneOfSeveral,
    wordOrderHint = 'The device’s manual gives it.',
    onChoose,
}) {
    const project = useProject();
    const { source, choice, device, needsWordOrder, wordOrder } = target;
    const options = [
        ...devicesFor(source, project).map(({ id, name }) => ({ value: id, label: name })),
        { value: NEW_DEVICE, label: `New ${PROTOCOLS[source.protocol].name} device` },
        ...(isOneOfSeveral ? [{ value: NO_DEVICE, label: 'Leave these tags out' }] : []),
    ];
    const takesSetOrder = needsWordOrder && project.devices.includes(device);

    return (
        <>
            <Field
                label={isOneOfSeveral ? `Device for ${source.name || PROTOCOLS[source.protocol].name}` : 'Device'}
                hint={
                    takesSetOrder
                        ? `Numbers of 32 bits and more take its word order, ${checkDevice(device).value.options.wordOrder}. ${wordOrderHint}`
                        : undefined
                }
                control={Select}
                options={options}
                value={choice}
                onChange={(value) => onChoose({ choice: value })}
            />
            {needsWordOrder && choice === NEW_DEVICE && (
                <Field
                    label="Word order"
                    hint={`For numbers of 32 bits and more. ${wordOrderHint}`}
                    control={Select}
                    options={WORD_ORDER_CHOICES}
                    value={wordOrder}
                    onChange={(value) => onChoose({ wordOrder: value })}
                />
            )}
        </>
    );
}
