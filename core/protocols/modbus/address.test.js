import { areaOfReference, parseAddress } from './address.js';

const REGISTER = { area: 'holdingRegister', dataType: 'int16' };
const COIL = { area: 'coil', dataType: 'bool' };

function refusalOf(fields) {
    try {
        return parseAddress({ ...REGISTER, ...fields });
    } catch (error) {
        return error;
    }
}

test.each([
    [{ address: '40001' }, { offset: 0, count: 1, bit: null }],
    [{ address: '400001' }, { offset: 0 }],
    [{ address: ' 40002 ' }, { offset: 1 }],
    [{ address: '415001' }, { offset: 15000 }],
    [{ address: '465536' }, { offset: 65535 }],
    [{ address: '@42999' }, { offset: 42999 }],
    [{ address: '@0' }, { offset: 0 }],
    [{ address: '30010', area: 'inputRegister' }, { offset: 9 }],
    [{ address: '10001', area: 'discreteInput', dataType: 'bool' }, { offset: 0 }],
    [{ address: '1', ...COIL }, { offset: 0 }],
    [{ address: '9999', ...COIL }, { offset: 9998 }],
    [{ address: '010000', ...COIL }, { offset: 9999 }],
    [{ address: '40001.3', dataType: 'bool' }, { bit: 3 }],
    [{ address: '@8.15', dataType: 'bool' }, { bit: 15 }],
    [{ address: '40001', dataType: 'uint8' }, { count: 1 }],
    [{ address: '40001', dataType: 'float64' }, { count: 4 }],
    [{ address: '40001', dataType: 'string', length: 5 }, { count: 3 }],
    [{ address: '40001', dataType: 'string', length: 250 }, { count: 125 }],
])('%j lies at %j', (fields, location) => {
    expect(parseAddress({ ...REGISTER, ...fields })).toMatchObject(location);
});

test.each([
    [{ address: 'DB1.DBW0' }, 'modbusAddressInvalid'],
    [{ address: '@-1' }, 'modbusAddressInvalid'],
    [{ address: '40001', area: 'other' }, 'modbusAreaMissing'],
    [{ address: '400000' }, 'modbusReferenceZero'],
    [{ address: '0', ...COIL }, 'modbusReferenceZero'],
    [{ address: '30001' }, 'modbusAreaDiffers'],
    [{ address: '10001', ...COIL }, 'modbusAreaDiffers'],
    [{ address: '465537' }, 'modbusAddressTooHigh'],
    [{ address: '@65535', dataType: 'int32' }, 'modbusAddressTooHigh'],
    [{ address: '1', area: 'coil' }, 'modbusAreaHoldsBits'],
    [{ address: '1.2', ...COIL }, 'modbusAreaHoldsBits'],
    [{ address: '40001', dataType: 'bool' }, 'modbusBitMissing'],
    [{ address: '40001.16', dataType: 'bool' }, 'modbusBitMissing'],
    [{ address: '40001.3' }, 'modbusBitNeedsBool'],
    [{ address: '40001', dataType: 'string' }, 'modbusLengthMissing'],
    [{ address: '40001', dataType: 'string', length: 251 }, 'modbusTextTooLong'],
    [{ address: '40001', dataType: 'string', length: 247, writable: true }, 'modbusTextTooLong'],
])('%j is refused as %s', (fields, code) => {
    expect(refusalOf(fields).code).toBe(code);
});

test('a bare register number is refused with both of its readings', () => {
    expect(refusalOf({ address: '800' }).message).toMatch(/40800 .* @800 /);
});

test.each([
    ['00001', 'coil'],
    ['100001', 'discreteInput'],
    ['30001.2', 'inputRegister'],
    ['40001', 'holdingRegister'],
    ['20001', null],
    ['400', null],
    ['@40001', null],
])('the area of %s is %s', (address, area) => {
    expect(areaOfReference(address)).toBe(area);
});
