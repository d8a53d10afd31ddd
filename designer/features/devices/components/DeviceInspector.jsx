import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import DeleteButton from '../../../components/DeleteButton';
import Field from '../../../components/Field';
import NumberInput from '../../../components/NumberInput';
import Select from '../../../components/Select';
import SidePanel from '../../../components/SidePanel';
import { PROTOCOL_CHOICES } from '../../../constants/choices';
import { edit } from '../../../services/projectStore';
import { checkDevice } from '../../../utils/checks';
import { fieldsOf } from '../../../utils/fieldProps';
import { protocolFields } from '../../../utils/newItems';
import { usesOfTags } from '../../../utils/uses';
import { counted } from '../../../utils/words';
import { tagIdsOn, withDeviceChanged, withoutDevice, withProtocol } from '../utils/deviceEdits';
import LogixOptions from './LogixOptions';
import ModbusOptions from './ModbusOptions';
import OpcuaOptions from './OpcuaOptions';
import S7Options from './S7Options';

const OPTIONS = { modbus: ModbusOptions, s7: S7Options, logix: LogixOptions, opcua: OpcuaOptions };

function usesOf(project, device) {
    const tagIds = tagIdsOn(project, device.id);
    const tags = { page: 'tags', id: tagIds[0], field: 'name', title: counted(tagIds.length, 'tag') };
    return tagIds.length > 0 ? [tags, ...usesOfTags(project, tagIds)] : [];
}

export default function DeviceInspector({ device }) {
    const { value, faults } = checkDevice(device);
    const usual = protocolFields(value.protocol);
    const change = (changes) => edit((project) => withDeviceChanged(project, device, changes));
    const changeOptions = (changes) => change({ options: { ...device.options, ...changes } });
    const field = fieldsOf(device, faults, change, usual);
    const option = fieldsOf({ ...device.options, id: device.id }, faults, changeOptions, usual.options);
    const Options = OPTIONS[value.protocol];

    return (
        <SidePanel
            title={value.name}
            actions={
                <DeleteButton
                    what="device"
                    name={value.name}
                    consequence="Its tags are deleted with it. Elements and alarms that use them will be listed as problems."
                    findUses={(project) => usesOf(project, device)}
                    onDelete={() => edit((project) => withoutDevice(project, device.id))}
                />
            }
        >
            <Field {...field('name')} />
            <Field
                {...field('protocol')}
                control={Select}
                options={PROTOCOL_CHOICES}
                onChange={(protocol) => edit((project) => withProtocol(project, device, protocol))}
            />
            <Field
                {...field('host')}
                isMono
                hint="Its IP address or name. A gateway dials this; a phone dials the host of its own connection."
            />
            <Field {...field('port')} control={NumberInput} isMono />
            {!faults.protocol && (
                <>
                    <h4 className="sectionLabel">{PROTOCOLS[value.protocol].name}</h4>
                    <Options option={option} onChange={changeOptions} />
                </>
            )}
        </SidePanel>
    );
}
