import { downloadProject, readFingerprint, testGateway } from '@lineside/core/remote/visits.js';
import { eventually } from '../support/eventually.js';
import { OTHER_FINGERPRINT, usePhones } from './phoneOnManualClock.js';

const phones = usePhones();

test('the presented fingerprint is read without sending a byte', async () => {
    const { options, fake, pass } = await phones.create({ connection: { certFingerprint: null } });

    const result = await readFingerprint(options);
    await pass(0);

    expect(result).toEqual({ fingerprint: fake.connection.certFingerprint, way: 'host', error: null, warning: null });
    expect(fake.applicationBytes).toBe(0);
});

test('a peer whose key is not RSA is no gateway', async () => {
    const { options } = await phones.create();
    function connectTls(_address, { onOpen }) {
        setImmediate(() => onOpen({}));
        return { reset: () => null };
    }

    const result = await readFingerprint({ ...options, platform: { ...options.platform, network: { connectTls } } });

    expect(result).toMatchObject({ fingerprint: null, error: { code: 'notAGateway' } });
});

test('a test gives the round trip and the hello, and leaves no socket open', async () => {
    const { options, fake } = await phones.create();

    const result = await testGateway(options);

    expect(result).toMatchObject({ roundTripMs: 0, hello: { role: 'operator' }, way: 'host', error: null });
    await eventually(() => expect(fake.openSockets()).toBe(0));
});

test('a test of a gateway that is off says so', async () => {
    const { options, fake } = await phones.create();
    await fake.stop();

    expect(await testGateway(options)).toMatchObject({ roundTripMs: null, error: { code: 'gatewayUnreachable' } });
});

test('a test with a revoked ticket tries once more with a new one', async () => {
    const { options, fake } = await phones.create({ getTicket: async ({ renew }) => (renew ? 'new' : 'revoked') });
    fake.refusedTickets = ['revoked'];

    expect((await testGateway(options)).error).toBeNull();
});

test('the project comes as the text of its file', async () => {
    const { options, fake } = await phones.create();

    expect(await downloadProject(options)).toMatchObject({ text: fake.projectText, error: null });
});

test('the project is not taken from a gateway with another key', async () => {
    const { options } = await phones.create({ connection: { certFingerprint: OTHER_FINGERPRINT } });

    expect(await downloadProject(options)).toMatchObject({ text: null, error: { code: 'fingerprintMismatch' } });
});

test('a gateway without a project says so', async () => {
    const { options } = await phones.create({ hello: { project: null } });

    expect(await downloadProject(options)).toMatchObject({ text: null, error: { code: 'gatewayHasNoProject' } });
});

test('a cancelled download closes its socket, and does not go on to the relay', async () => {
    const { options, fake, endings } = await phones.create({ connection: { relayId: '7KQ2-9XMD' } });
    const controller = new AbortController();
    fake.ignoredTypes.push('project');
    const download = downloadProject({ ...options, signal: controller.signal });
    await eventually(() => expect(fake.messagesOf('project')).toHaveLength(1));

    controller.abort();

    expect(await download).toMatchObject({ text: null });
    expect(endings).toEqual(['close']);
});

test('a download that is cancelled while the relay is being asked does not dial', async () => {
    const { options, endings } = await phones.create({ connection: { host: '', relayId: '7KQ2-9XMD' } });
    const controller = new AbortController();
    const download = downloadProject({ ...options, signal: controller.signal });

    controller.abort();

    expect(await download).toMatchObject({ text: null });
    expect(endings).toEqual([]);
});
