import { parseAddress } from './address.js';

test.each([
    ['Flow', ['Flow'], null, null],
    [' Motor.Speed ', ['Motor', 'Speed'], null, null],
    ['Counts[3]', ['Counts'], 3, null],
    ['Grid[1, 2]', ['Grid', 1], 2, null],
    ['Buttons[2].4', ['Buttons'], 2, 4],
    ['Pumps[7].Running', ['Pumps', 7, 'Running'], null, null],
    ['Program:Main.Count', ['Program:Main', 'Count'], null, null],
    ['Local:1:I.Data.0', ['Local:1:I', 'Data'], null, 0],
    ['N7[0]', ['N7'], 0, null],
])('%s is located', (address, segments, index, bit) => {
    expect(parseAddress({ address, dataType: 'bool' })).toEqual({ segments, index, bit });
});

test.each([
    ['40001', 'logixAddressInvalid'],
    ['Motor Speed', 'logixAddressInvalid'],
    ['Motor..Speed', 'logixAddressInvalid'],
    ['Füllstand', 'logixAddressInvalid'],
    ['ns=2;s=Line1.Temp', 'logixAddressInvalid'],
    ['Status.3.4', 'logixAddressInvalid'],
    ['N7:0', 'logixAddressIsFile'],
    ['B3:0/1', 'logixAddressIsFile'],
    ['[PLC]Flow', 'logixAddressHasShortcut'],
    ['Program:Main', 'logixProgramWithoutTag'],
    ['Counts[]', 'logixIndexInvalid'],
    ['Counts[-1]', 'logixIndexInvalid'],
    ['Counts[Step]', 'logixIndexInvalid'],
    ['Counts[4294967296]', 'logixIndexInvalid'],
    ['Cube[1,2,3,4]', 'logixIndexInvalid'],
    ['Status.64', 'logixBitInvalid'],
])('%s is refused with %s', (address, code) => {
    expect(() => parseAddress({ address, dataType: 'bool' })).toThrow(expect.objectContaining({ code }));
});

test('a bit cannot be a number', () => {
    expect(() => parseAddress({ address: 'Status.3', dataType: 'int16' })).toThrow('the type must be bool');
});

test('an address that would not fit a request is refused', () => {
    const address = Array(12).fill('A'.repeat(40)).join('.');

    expect(() => parseAddress({ address, dataType: 'bool' })).toThrow('too long for one request');
});
