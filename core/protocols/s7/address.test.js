import { parseAddress } from './address.js';

test.each([
    ['DB1.DBD4', 'float32', { area: 0x84, dbNumber: 1, start: 4, byteCount: 4, bit: null }],
    ['DB7.DBX0.1', 'bool', { area: 0x84, dbNumber: 7, start: 0, byteCount: 1, bit: 1 }],
    [' %db 7.dbw 2 ', 'int16', { area: 0x84, dbNumber: 7, start: 2, byteCount: 2 }],
    ['DB1.DBB8', 'float64', { start: 8, byteCount: 8 }],
    ['DB1.DBB100', 'string', { start: 100, byteCount: 256 }],
    ['M10.3', 'bool', { area: 0x83, dbNumber: 0, start: 10, bit: 3 }],
    ['MX70.0', 'bool', { area: 0x83, start: 70, bit: 0 }],
    ['IW64', 'uint16', { area: 0x81, start: 64 }],
    ['E0.7', 'bool', { area: 0x81, bit: 7 }],
    ['QB1', 'uint8', { area: 0x82, start: 1 }],
    ['AD4', 'int32', { area: 0x82, start: 4 }],
    ['VW2', 'int16', { area: 0x84, dbNumber: 1, start: 2 }],
    ['V1064.0', 'bool', { area: 0x84, dbNumber: 1, start: 1064, bit: 0 }],
])('"%s" is understood as %s', (address, dataType, location) => {
    expect(parseAddress({ address, dataType })).toMatchObject(location);
});

test.each([
    ['40001', 'int16', 's7AddressInvalid'],
    ['"Motor".Speed', 'int16', 's7AddressInvalid'],
    ['DB1.DBW2.3', 'bool', 's7AddressInvalid'],
    ['DB1.DBX2', 'bool', 's7AddressInvalid'],
    ['%T1', 'uint16', 's7AreaUnsupported'],
    ['PEW256', 'int16', 's7AreaUnsupported'],
    ['%IW64:P', 'int16', 's7AreaUnsupported'],
    ['DB0.DBW0', 'int16', 's7BlockNumberInvalid'],
    ['DB65536.DBW0', 'int16', 's7BlockNumberInvalid'],
    ['M0.8', 'bool', 's7BitNumberInvalid'],
    ['DB1.DBW65535', 'int16', 's7OffsetTooLarge'],
])('"%s" as %s is refused with %s', (address, dataType, code) => {
    expect(() => parseAddress({ address, dataType })).toThrow(expect.objectContaining({ code }));
});

test.each([
    ['DB1.DBW4', 'float32', 'DB1.DBD4'],
    ['DB1.DBD8', 'float64', 'DB1.DBB8'],
    ['DB1.DBB3', 'bool', 'DB1.DBX3.0'],
    ['MW2', 'bool', 'M2.0'],
    ['M2.0', 'int16', 'MW2'],
])('"%s" does not fit %s, and the error offers %s', (address, dataType, suggestion) => {
    expect(() => parseAddress({ address, dataType })).toThrow(`Use ${suggestion},`);
});

test('a string longer than any S7 STRING is refused', () => {
    expect(() => parseAddress({ address: 'DB1.DBB0', dataType: 'string', length: 255 })).toThrow('at most 254');
});
