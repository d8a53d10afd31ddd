import { parseAddress as parseLogixAddress } from './logix/address.js';
import { optionsSchema as logixOptions } from './logix/options.js';
import { parseAddress as parseModbusAddress } from './modbus/address.js';
import { optionsSchema as modbusOptions } from './modbus/options.js';
import { parseAddress as parseOpcuaAddress } from './opcua/address.js';
import { optionsSchema as opcuaOptions } from './opcua/options.js';
import { parseAddress as parseS7Address } from './s7/address.js';
import { optionsSchema as s7Options } from './s7/options.js';

/**
 * What the project format knows of each protocol. `wayInOptions` are the options that a direct connection supplies
 * in place of the file's.
 */
export const PROTOCOLS = {
    modbus: {
        name: 'Modbus TCP',
        defaultPort: 502,
        optionsSchema: modbusOptions,
        wayInOptions: ['unitId'],
        parseAddress: parseModbusAddress,
    },
    s7: {
        name: 'Siemens S7',
        defaultPort: 102,
        optionsSchema: s7Options,
        wayInOptions: ['rack', 'slot', 'localTsap', 'remoteTsap'],
        parseAddress: parseS7Address,
    },
    logix: {
        name: 'EtherNet/IP Logix',
        defaultPort: 44818,
        optionsSchema: logixOptions,
        wayInOptions: ['path'],
        parseAddress: parseLogixAddress,
    },
    opcua: {
        name: 'OPC UA',
        defaultPort: 4840,
        optionsSchema: opcuaOptions,
        wayInOptions: ['endpointUrl', 'securityMode', 'serverFingerprint'],
        parseAddress: parseOpcuaAddress,
    },
};
