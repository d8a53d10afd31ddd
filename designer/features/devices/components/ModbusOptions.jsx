import Checkbox from '../../../components/Checkbox';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import NumberInput from '../../../components/NumberInput';
import Select from '../../../components/Select';
import { WORD_ORDER_CHOICES } from '../../../constants/choices';

const KINDS_OF_DEVICE = [
    {
        value: false,
        label: 'Meter, drive or other field device',
        hint: 'Reads only the registers that your tags name. Choose this if unsure.',
    },
    { value: true, label: 'PLC', hint: 'Also reads across the gaps between tags, which takes fewer requests.' },
];

export default function ModbusOptions({ option }) {
    return (
        <>
            <Choices {...option('spanGaps')} label="What kind of device is it?" options={KINDS_OF_DEVICE} />
            <Field {...option('unitId')} control={NumberInput} hint="0 to 247. Many TCP devices answer only to 255." />
            <Field
                {...option('wordOrder')}
                control={Select}
                options={WORD_ORDER_CHOICES}
                hint="For numbers of several registers. If a float reads as nonsense, try CDAB."
            />
            <Field
                {...option('maxInFlight')}
                control={NumberInput}
                hint="Keep 1, unless the manual says that it takes more."
            />
            <Checkbox
                {...option('alwaysWriteMultiple')}
                hint="For a device that ignores a write of a single register."
            />
        </>
    );
}
