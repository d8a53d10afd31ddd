import { expectReadOrRefused } from '@lineside/test/contract/damagedBytes.js';
import { opcua } from '@lineside/test/fakes/opcuaLibrary.js';
import { joinBytes, NO_BYTES, standardNode, UaReader } from './binary.js';
import { decodeResponse, read, write } from './codec.js';
import { readDataValue, VARIANT_OF } from './dataValue.js';
import { activateSession, createSession, getEndpoints, openSecureChannel } from './handshakeCodec.js';

// Every response here is encoded by node-opcua.

const BAD_REPLY = expect.objectContaining({ code: 'badReply' });
const date = opcua.getMinOPCUADate();
const bytes = Buffer.alloc(32, 7);
const int16 = (value, fields) => ({ value: { dataType: 'Int16', value }, ...fields });
const diagnostics = { symbolicId: 1, locale: 2, additionalInfo: 'why', innerDiagnosticInfo: { namespaceURI: 3 } };
const endpoint = {
    endpointUrl: 'opc.tcp://plc-1:4840',
    server: { applicationName: { locale: 'de', text: 'SPS' }, discoveryUrls: ['opc.tcp://plc-1:4840'] },
    serverCertificate: bytes,
    userIdentityTokens: [{ policyId: 'guest' }],
};

const OTHER_VALUES = [
    { dataType: 'Null' },
    { dataType: 'UInt64', arrayType: 'Scalar', value: [1, 2] },
    { dataType: 'String', value: null },
    { dataType: 'DateTime', value: date },
    { dataType: 'Guid', value: '09087E75-8E5E-499B-954F-F2A9603DB28A' },
    { dataType: 'ByteString', value: bytes },
    { dataType: 'XmlElement', value: '<level/>' },
    { dataType: 'NodeId', value: opcua.coerceNodeId('ns=300;i=70000') },
    { dataType: 'NodeId', value: opcua.coerceNodeId('ns=1;g=09087E75-8E5E-499B-954F-F2A9603DB28A') },
    { dataType: 'ExpandedNodeId', value: new opcua.ExpandedNodeId(opcua.NodeIdType.STRING, 'Pump', 0, 'urn:plc', 2) },
    { dataType: 'StatusCode', value: opcua.StatusCodes.BadTimeout },
    { dataType: 'QualifiedName', value: { namespaceIndex: 2, name: 'Pump' } },
    { dataType: 'LocalizedText', value: { locale: 'de', text: 'Pumpe' } },
    { dataType: 'ExtensionObject', value: new opcua.Range({ low: 0, high: 100 }) },
    { dataType: 'ExtensionObject', value: null },
    { dataType: 'DataValue', value: new opcua.DataValue(int16(5, { sourceTimestamp: date })) },
    { dataType: 'DiagnosticInfo', value: new opcua.DiagnosticInfo(diagnostics) },
    { dataType: 'Int16', arrayType: 'Array', value: [] },
    { dataType: 'String', arrayType: 'Array', value: ['a', null, 'bc'] },
    { dataType: 'Int16', arrayType: 'Matrix', dimensions: [2, 2], value: [1, 2, 3, 4] },
    { dataType: 'Variant', arrayType: 'Array', value: [new opcua.Variant({ dataType: 'Double', value: 1 })] },
];

function encode(response) {
    const stream = new opcua.BinaryStream(4096);
    opcua.encodeNodeId(response.schema.encodingDefaultBinary, stream);
    response.encode(stream);
    return Uint8Array.from(stream.buffer.subarray(0, stream.length));
}

const readInt16s = (length) => read(Array(length).fill({ bytes: NO_BYTES, variant: VARIANT_OF.int16 }));
const readResponse = (results, fields) => encode(new opcua.ReadResponse({ results, ...fields }));

function rawsOf(results, fields) {
    return decodeResponse(readInt16s(results.length), readResponse(results, fields)).map(({ raw }) => raw);
}

test.each(OTHER_VALUES)('a $dataType where an Int16 was wanted does not spoil its neighbours', (value) => {
    expect(rawsOf([int16(111), { value }, int16(222)])).toEqual([111, undefined, 222]);
});

test('timestamps that were not asked for are stepped over', () => {
    const stamps = { sourceTimestamp: date, sourcePicoseconds: 120, serverTimestamp: date, serverPicoseconds: 340 };

    expect(rawsOf([int16(111, stamps), int16(222)])).toEqual([111, 222]);
});

test('diagnostics that were not asked for are stepped over', () => {
    const responseHeader = { serviceDiagnostics: diagnostics, stringTable: ['a', 'b'] };

    expect(rawsOf([int16(111)], { responseHeader, diagnosticInfos: [diagnostics] })).toEqual([111]);
});

test.each([1, 3])('%i results for two nodes give no value', (results) => {
    const response = readResponse(Array(results).fill(int16(111)));

    expect(() => decodeResponse(readInt16s(2), response)).toThrow(BAD_REPLY);
});

test('a response that is cut at any byte gives no value', () => {
    const response = readResponse([int16(111)]);

    for (const length of response.keys()) {
        expect(() => decodeResponse(readInt16s(1), response.subarray(0, length))).toThrow(BAD_REPLY);
    }
});

test('a response with bytes left over gives no value', () => {
    const response = joinBytes(readResponse([int16(111)]), [0, 0]);

    expect(() => decodeResponse(readInt16s(1), response)).toThrow(BAD_REPLY);
});

test('a fault names its status', () => {
    const fault = new opcua.ServiceFault({ responseHeader: { serviceResult: opcua.StatusCodes.BadLicenseExpired } });

    expect(() => decodeResponse(readInt16s(1), encode(fault))).toThrow('refused the request with BadLicenseExpired');
});

test('a value nested without end is refused before the stack is', () => {
    const listOfOneVariant = [0x98, 1, 0, 0, 0];
    const reader = new UaReader(Uint8Array.from([1, ...Array(20000).fill(listOfOneVariant).flat()]));

    expect(() => readDataValue(reader, VARIANT_OF.int16)).toThrow(BAD_REPLY);
});

test.each([
    ['Read', readInt16s(OTHER_VALUES.length), { results: OTHER_VALUES.map((value) => ({ value })) }],
    ['Write', write(standardNode(1), 'bool', true), { results: [opcua.StatusCodes.Good] }],
    ['GetEndpoints', getEndpoints(''), { endpoints: [endpoint, endpoint] }],
    ['OpenSecureChannel', openSecureChannel({ clientNonce: bytes }), { serverNonce: bytes }],
    [
        'CreateSession',
        createSession({ clientNonce: bytes, certificate: null }),
        { authenticationToken: 'b=AQID', serverNonce: bytes, serverCertificate: bytes, serverEndpoints: [endpoint] },
    ],
    ['ActivateSession', activateSession({ signature: null, loginToken: { loginId: bytes } }), { serverNonce: bytes }],
])('a %s response that was cut or altered is read or refused', (service, call, fields) => {
    const response = encode(new opcua[`${service}Response`](fields));

    expect(() => decodeResponse(call, response)).not.toThrow();
    expectReadOrRefused(response, (copy) => decodeResponse(call, copy));
});
