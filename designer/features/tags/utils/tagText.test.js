import { wireOffsetText } from './tagText';

test.each([
    ['40001', 'int16', '0'],
    ['415001', 'float32', '15000–15001'],
    ['40008.3', 'bool', '7 bit 3'],
])('%s as %s lies at %s on the wire', (address, dataType, text) => {
    expect(wireOffsetText({ address, dataType, area: 'holdingRegister' })).toBe(text);
});
