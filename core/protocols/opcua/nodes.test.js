import { useOpcuaRig } from '@lineside/test/fakes/opcuaRig.js';
import { startFrame } from './framing.js';

const start = useOpcuaRig();

const THOUSAND = [...Array(1000).keys()];
const failure = (code, details) => ({ error: expect.objectContaining({ code, ...(details && { details }) }) });

describe('a thousand tags', () => {
    async function readThousand(options) {
        const { rig, addTag, requests } = await start(options);
        const tags = THOUSAND.map((raw) => addTag(raw));
        const adapter = await rig.connectAdapter();
        await adapter.read(tags);
        const earlierReads = requests('Read').length;
        const results = await adapter.read(tags);
        const sizes = requests('Read').map(({ nodesToRead }) => nodesToRead.length);
        return { raws: results.map(({ raw }) => raw), sizes: sizes.slice(earlierReads) };
    }

    test('update in ten requests when MaxNodesPerRead is 100', async () => {
        expect(await readThousand({ maxNodesPerRead: 100 })).toEqual({ raws: THOUSAND, sizes: Array(10).fill(100) });
    });

    test('update in one request when MaxNodesPerRead is 0', async () => {
        expect(await readThousand({ maxNodesPerRead: 0 })).toEqual({ raws: THOUSAND, sizes: [1000] });
    });

    test('update when the server answers BadTooManyOperations, and the split is remembered', async () => {
        const outcome = await readThousand({ maxNodesPerRead: 300, hidesReadLimit: true });

        expect(outcome).toEqual({ raws: THOUSAND, sizes: Array(4).fill(250) });
    });

    test('update when the server takes messages of 20 KB at most', async () => {
        const { raws } = await readThousand({
            maxMessageBytes: 20000,
            modes: ['signEncrypt'],
            policies: ['Basic256Sha256'],
        });

        expect(raws).toEqual(THOUSAND);
    });
});

describe('node ids', () => {
    test('of every kind and size reach their nodes', async () => {
        const { rig, addTag } = await start();
        const addresses = [
            'ns=1;i=7',
            'ns=2;i=70000',
            'ns=300;i=7',
            'ns=3;s="Tank 1"."Füllstand"',
            'ns=1;g=09087E75-8E5E-499B-954F-F2A9603DB28A',
            'ns=1;b=M/RbKBsRVkePCePcx24oRA==',
            'nsu=urn:plc;s=Temp',
        ];
        const tags = addresses.map((address, raw) => addTag(raw, { address }));
        const adapter = await rig.connectAdapter();

        expect(await adapter.read(tags)).toEqual(addresses.map((_address, raw) => ({ raw })));
    });

    test('follow their namespace URI to another index after a restart', async () => {
        const { fake, rig, addTag } = await start();
        const tags = [addTag(111, { address: 'nsu=urn:plc;s=Temp' })];
        const adapter = await rig.connectAdapter();
        await adapter.read(tags);
        await fake.stop();
        await fake.start({ namespaces: ['urn:drive'] });
        addTag(222, { address: 'nsu=urn:drive;s=Temp' });

        await adapter.connect();

        expect(await adapter.read(tags)).toEqual([{ raw: 111 }]);
    });

    test('with an unknown namespace URI are bad alone, until it appears', async () => {
        const { fake, rig, addTag } = await start();
        const tags = [addTag(111), { address: 'nsu=urn:drive;s=Speed', dataType: 'int16' }];
        const adapter = await rig.connectAdapter();
        expect(await adapter.read(tags)).toEqual([{ raw: 111 }, failure('opcuaNamespaceUnknown')]);

        fake.setRaw(tags[1], 222);

        expect(await adapter.read(tags)).toEqual([{ raw: 111 }, { raw: 222 }]);
    });

    test('of a folder are bad with that reason', async () => {
        const { rig } = await start();
        const adapter = await rig.connectAdapter();

        expect(await adapter.read([{ address: 'i=85', dataType: 'int16' }])).toEqual([failure('opcuaNotAVariable')]);
    });
});

describe('a value', () => {
    test.each([
        ['GoodLocalOverride', { raw: 111 }],
        ['UncertainLastUsableValue', failure('opcuaValueUncertain', { status: 'UncertainLastUsableValue' })],
        ['BadSensorFailure', failure('opcuaValueBad', { status: 'BadSensorFailure' })],
        ['BadWaitingForInitialData', failure('opcuaNoValue')],
    ])('with status %s is shown only if that is a good one', async (status, result) => {
        const { fake, rig, addTag } = await start();
        const tag = addTag(0);
        fake.setRaw(tag, 111, { status });
        const adapter = await rig.connectAdapter();

        expect(await adapter.read([tag])).toEqual([result]);
    });

    test.each([
        [{ dataType: 'Double', value: 21 }, 'Double (float64)'],
        [{ dataType: 'Int32', value: 21 }, 'Int32'],
        [{ dataType: 'Float', arrayType: 'Array', value: [21] }, 'Float[]'],
    ])('%j under a float32 tag is bad, naming the type of the node', async (variant, deviceType) => {
        const { fake, rig } = await start();
        const tag = { address: 'ns=1;s=Temp', dataType: 'float32' };
        fake.setVariant(tag, variant);
        const adapter = await rig.connectAdapter();

        expect(await adapter.read([tag])).toEqual([failure('typeMismatch', { deviceType, dataType: 'float32' })]);
    });
});

describe('a write', () => {
    test.each([
        ['float32', 'Float'],
        ['float64', 'Double'],
        ['int16', 'Int16'],
        ['uint32', 'UInt32'],
    ])('of 21 to a %s tag arrives as a %s, with no timestamp or status', async (dataType, nodeType) => {
        const { fake, rig, addTag } = await start();
        const tag = addTag(0, { dataType });
        const link = await rig.connectLink({ tags: [tag] });

        expect(await link.write(tag.id, 21)).toEqual({ outcome: 'confirmed', error: null });
        expect(fake.writes).toEqual([{ address: tag.address, nodeType, raw: 21, status: 'Good', timestamps: [] }]);
    });

    test('tells the server how long it may still be carried out', async () => {
        const { rig, addTag, requests } = await start();
        const adapter = await rig.connectAdapter();

        await adapter.write(addTag(0), 21, { deadline: rig.clock.now() + 700 });

        expect(requests('Write').map(({ requestHeader }) => requestHeader.timeoutHint)).toEqual([700]);
    });

    test('to a read-only node is refused with that reason', async () => {
        const { fake, rig } = await start();
        const tag = { address: 'ns=1;s=Level', dataType: 'int16' };
        fake.setRaw(tag, 0, { accessLevel: 'CurrentRead' });
        const adapter = await rig.connectAdapter();

        await expect(adapter.write(tag, 21, rig.inTime())).rejects.toMatchObject({ code: 'opcuaNotWritable' });
    });

    test('in another type than the node has is refused with that reason', async () => {
        const { rig, addTag } = await start();
        const tag = { ...addTag(0), dataType: 'float32' };
        const adapter = await rig.connectAdapter();

        await expect(adapter.write(tag, 21, rig.inTime())).rejects.toMatchObject({ code: 'opcuaWriteTypeRefused' });
    });

    test('may have been applied if the server hangs up with an error in place of its answer', async () => {
        const { fake, rig, addTag } = await start();
        const adapter = await rig.connectAdapter();
        const badShutdown = 0x800c0000;
        fake.alterNextReply(() => startFrame('ERRF', 8).uint32(badShutdown).string(null).toBytes());

        await expect(adapter.write(addTag(0), 21, rig.inTime())).rejects.toMatchObject({ code: 'connectionLost' });
    });

    test('that is larger than the server takes is refused unsent', async () => {
        const { fake, rig, addTag } = await start({ maxMessageBytes: 30000 });
        const tag = addTag('', { dataType: 'string' });
        const adapter = await rig.connectAdapter();

        const writing = adapter.write(tag, 'x'.repeat(30000), rig.inTime());

        await expect(writing).rejects.toMatchObject({ code: 'opcuaTooLarge' });
        expect(fake.writes).toEqual([]);
    });
});
