import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import Cpu from 'lucide-react-native/icons/cpu';
import EmptyState from '../../../components/EmptyState';
import SummaryRow from '../../../components/SummaryRow';
import TablePage from '../../../components/TablePage';
import useProject from '../../../hooks/useProject';
import useSearch from '../../../hooks/useSearch';
import useView from '../../../hooks/useView';
import { checkDevice } from '../../../utils/checks';
import { byId } from '../../../utils/lists';
import { tagIdsOn } from '../utils/deviceEdits';
import AddDeviceButton from './AddDeviceButton';
import DeviceInspector from './DeviceInspector';

const COLUMNS = [
    { title: 'Name', width: 'minmax(140px, 2fr)' },
    { title: 'Protocol', width: 'minmax(150px, 1.5fr)' },
    { title: 'Host', width: 'minmax(140px, 2fr)' },
    { title: 'Port', width: '70px' },
    { title: 'Tags', width: '74px' },
];

function protocolName({ protocol }) {
    return PROTOCOLS[protocol]?.name;
}

export default function DevicesPage() {
    const project = useProject();
    const found = useSearch(project.devices, (device) => `${device.name} ${protocolName(device)} ${device.host}`);
    const [selectedId] = useView('selectedIds');
    const selected = byId(project.devices).get(selectedId) ?? found.rows[0];

    const renderRow = (device) => (
        <SummaryRow id={device.id} isSelected={device === selected} faults={checkDevice(device).faults}>
            <span className="oneLine">{device.name}</span>
            <span className="secondary">{protocolName(device)}</span>
            <span className="oneLine mono">{device.host}</span>
            <span className="oneLine mono">{device.port ?? checkDevice(device).value.port}</span>
            <span className="secondary">{tagIdsOn(project, device.id).length.toLocaleString('en')}</span>
        </SummaryRow>
    );

    return (
        <>
            <TablePage
                title="Devices"
                noun="device"
                found={found}
                columns={COLUMNS}
                renderRow={renderRow}
                actions={<AddDeviceButton />}
                empty={
                    <EmptyState
                        icon={Cpu}
                        title="No device yet"
                        hint="A phone connects straight to one device. A project with several runs through a gateway."
                    >
                        <AddDeviceButton variant="primary" />
                    </EmptyState>
                }
            />
            {selected && <DeviceInspector key={selected.id} device={selected} />}
        </>
    );
}
