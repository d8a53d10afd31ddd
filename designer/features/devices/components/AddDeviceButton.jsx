import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import Button from '../../../components/Button';
import Choices from '../../../components/Choices';
import Dialog from '../../../components/Dialog';
import { PROTOCOL_CHOICES } from '../../../constants/choices';
import { addItem } from '../../../services/addItem';
import { newDevice } from '../../../utils/newItems';

const SPOKEN_BY = {
    modbus: 'Meters, drives, remote I/O and many PLCs',
    s7: 'S7-300, S7-400, S7-1200, S7-1500 and LOGO!',
    logix: 'Allen-Bradley ControlLogix, CompactLogix and Micro800',
    opcua: 'Any OPC UA server, in a PLC or on a PC',
};
const CHOICES = PROTOCOL_CHOICES.map((choice) => ({ ...choice, hint: SPOKEN_BY[choice.value] }));

export default function AddDeviceButton({ variant }) {
    const [protocol, setProtocol] = useState(null);
    const close = () => setProtocol(null);

    function handleAdd() {
        close();
        addItem('devices', (project) => newDevice(project, protocol), 'host');
    }

    return (
        <>
            <Button label="Add device" icon={Plus} variant={variant} onClick={() => setProtocol('modbus')} />
            {protocol && (
                <Dialog
                    title="Add a device"
                    onClose={close}
                    actions={<Button label="Add" variant="primary" onClick={handleAdd} />}
                >
                    <Choices
                        label="Which protocol does it speak?"
                        options={CHOICES}
                        value={protocol}
                        onChange={setProtocol}
                    />
                </Dialog>
            )}
        </>
    );
}
