import { areaOfReference } from '@lineside/core/protocols/modbus/address.js';

// Logix and OPC UA both go by the symbol.
const ADDRESSES = {
    level: { modbus: '30001', s7: 'DB1.DBD0', symbol: 'Tank.Level' },
    inflow: { modbus: '30003', s7: 'DB1.DBD4', symbol: 'Inlet.Flow' },
    outflow: { modbus: '30005', s7: 'DB1.DBD8', symbol: 'Outlet.Flow' },
    pressure: { modbus: '30007', s7: 'DB1.DBD12', symbol: 'Outlet.Pressure' },
    pumpedVolume: { modbus: '30009', s7: 'DB1.DBD16', symbol: 'Outlet.Volume' },
    pump1Temperature: { modbus: '30011', s7: 'DB1.DBW20', symbol: 'Pump1.Temperature' },
    pump2Temperature: { modbus: '30012', s7: 'DB1.DBW22', symbol: 'Pump2.Temperature' },
    status: { modbus: '30013', s7: 'DB1.DBB24', symbol: 'Station.Status' },
    levelSetpoint: { modbus: '40001', s7: 'DB2.DBD0', symbol: 'Tank.LevelSetpoint' },
    speedSetpoint: { modbus: '40003', s7: 'DB2.DBW4', symbol: 'Station.PumpSpeed' },
    pump1Run: { modbus: '00001', s7: 'M0.0', symbol: 'Pump1.Run' },
    pump2Run: { modbus: '00002', s7: 'M0.1', symbol: 'Pump2.Run' },
    inletOpen: { modbus: '00003', s7: 'M0.2', symbol: 'Inlet.Open' },
    outletOpen: { modbus: '00004', s7: 'M0.3', symbol: 'Outlet.Open' },
    drain: { modbus: '00005', s7: 'M0.4', symbol: 'Tank.Drain' },
    resetTrip: { modbus: '00006', s7: 'M0.5', symbol: 'Station.ResetTrip' },
    resetVolume: { modbus: '00007', s7: 'M0.6', symbol: 'Outlet.ResetVolume' },
    pump1Running: { modbus: '10001', s7: 'I0.0', symbol: 'Pump1.Running' },
    pump2Running: { modbus: '10002', s7: 'I0.1', symbol: 'Pump2.Running' },
    inletIsOpen: { modbus: '10003', s7: 'I0.2', symbol: 'Inlet.IsOpen' },
    outletIsOpen: { modbus: '10004', s7: 'I0.3', symbol: 'Outlet.IsOpen' },
    tripped: { modbus: '10005', s7: 'Q0.0', symbol: 'Station.Tripped' },
};

/** The fields that say where a tag lies in the station's PLC of this protocol. */
export function placeOf(tagId, protocol) {
    const { modbus, s7, symbol } = ADDRESSES[tagId];
    const places = {
        modbus: { address: modbus, area: areaOfReference(modbus) },
        s7: { address: s7, area: 'other' },
        logix: { address: symbol, area: 'other' },
        opcua: { address: `ns=1;s=${symbol}`, area: 'other' },
    };
    return places[protocol];
}
