import { parseAddress } from './address.js';

test.each([
    ['i=2258', { namespace: 0, kind: 'number', identifier: 2258 }],
    ['ns=3;i=4294967295', { namespace: 3, kind: 'number', identifier: 4294967295 }],
    [' ns=2;s=Line1.Temp\n', { namespace: 2, kind: 'string', identifier: 'Line1.Temp' }],
    ['ns=3;s="Tank 1"."Füllstand"[2]', { namespace: 3, kind: 'string', identifier: '"Tank 1"."Füllstand"[2]' }],
    ['ns=4;s=|var|PLC.App;i=5', { namespace: 4, kind: 'string', identifier: '|var|PLC.App;i=5' }],
    ['nsu=urn:plc%3Bone%2520;s=Temp', { namespace: 'urn:plc;one%20', kind: 'string', identifier: 'Temp' }],
    ['ns=1;b=AQID', { namespace: 1, kind: 'bytes', identifier: Uint8Array.of(1, 2, 3) }],
    [
        'ns=1;g=09087E75-8E5E-499B-954F-F2A9603DB28A',
        { namespace: 1, kind: 'guid', identifier: '09087e75-8e5e-499b-954f-f2a9603db28a' },
    ],
])('%j is a node id', (address, location) => {
    expect(parseAddress({ address })).toEqual(location);
});

test.each([
    ['Line1.Temp', 'opcuaAddressInvalid'],
    ['40001', 'opcuaAddressInvalid'],
    ['ns=2;s=', 'opcuaAddressInvalid'],
    ['ns=two;s=Temp', 'opcuaAddressInvalid'],
    ['ns=65536;i=1', 'opcuaNamespaceTooLarge'],
    ['ns=2;i=Temp', 'opcuaNumberInvalid'],
    ['i=4294967296', 'opcuaNumberInvalid'],
    ['ns=1;g=09087e75', 'opcuaGuidInvalid'],
    ['ns=1;b=not base64', 'opcuaBytesInvalid'],
])('%j is refused with %s', (address, code) => {
    expect(() => parseAddress({ address })).toThrow(expect.objectContaining({ code }));
});
