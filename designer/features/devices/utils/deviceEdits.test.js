import { projectData } from '@lineside/test/support/buildProject.js';
import { withDeviceChanged, withoutDevice, withProtocol } from './deviceEdits';

const project = projectData({
    devices: [{ id: 'meter', port: 502, options: { unitId: 7 } }, { id: 'drive' }],
    tags: [
        { name: 'Power', address: '30001' },
        { name: 'Speed', address: '40001', deviceId: 'drive' },
    ],
});
const [meter] = project.devices;

test('another protocol brings its own port and options', () => {
    expect(withProtocol(project, meter, 's7').devices[0]).toEqual({
        ...meter,
        protocol: 's7',
        port: 102,
        options: { rack: 0, slot: 1 },
    });
});

test('only that device’s tags lose their Modbus area', () => {
    expect(withProtocol(project, meter, 's7').tags.map(({ area }) => area)).toEqual(['other', 'holdingRegister']);
});

test('a login that is pasted with an address is dropped', () => {
    expect(withDeviceChanged(project, meter, { host: 'admin:p@ss@plc' }).devices[0].host).toBe('plc');
});

test('an @ in an endpoint’s path is no login', () => {
    const options = { endpointUrl: 'opc.tcp://plc:4840/UA/Server@line4' };

    expect(withDeviceChanged(project, meter, { options }).devices[0].options).toEqual(options);
});

test('a deleted device takes its tags with it', () => {
    expect(withoutDevice(project, 'meter')).toMatchObject({ devices: [{ id: 'drive' }], tags: [{ name: 'Speed' }] });
});
