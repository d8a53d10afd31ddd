import { MAX_FILE_BYTES } from '@lineside/core/project/projectFile.js';
import { downloadProject } from '@lineside/core/remote/visits.js';
import { eventually } from '../support/eventually.js';
import { phoneOptions, untilFresh } from '../support/gateway/headlessPhone.js';
import { ADDRESSES, skidFileText } from '../support/gateway/skid.js';
import { useSharedSite } from './useSite.js';

const site = useSharedSite();
const install = async (changes) => site.gateway.manager.install(await skidFileText(site.plc, changes));
const installedVersion = async () => (await site.rawPhone()).hello.project.version;

beforeEach(() => install());

test('a large project reaches a phone whole, in parts', async () => {
    const text = await skidFileText(site.plc, { notes: 'Ö🔥'.repeat(300000) });
    await site.gateway.manager.install(text);
    const options = phoneOptions({ connection: site.connection, session: site.server.session('viewer') });
    const progress = [];

    const download = await downloadProject({ ...options, onProgress: (share) => progress.push(share) });

    expect(download.text === text).toBe(true);
    expect([progress.length, progress.at(-1)]).toEqual([7, 1]);
});

test('a phone with the old project sees no new value, and still gets alarms', async () => {
    const { link, store } = await site.phone();
    await install({ version: '2.0' });
    await eventually(() => expect(link.status.gatewayProject.version).toBe('2.0'));

    site.plc.set(ADDRESSES.Temperature, 900);

    await eventually(() => expect([...store.events.values()]).toMatchObject([{ valueAtTrigger: 90 }]));
    expect(link.tagValueOf('Temperature')).toMatchObject({ value: 25, quality: 'stale' });
});

test('the gateway sends no value for a subscription under another checksum', async () => {
    const [outdated, current] = [await site.rawPhone(), await site.rawPhone()];

    outdated.send({ type: 'subscribe', checksum: '0'.repeat(64), tags: ['Temperature'] });
    await current.subscribe(['Temperature']);
    await current.nextPoll();

    expect(outdated.all('value')).toEqual([]);
});

test('values return when the phone’s project is installed again', async () => {
    const { link } = await site.phone();
    await install({ version: '2.0' });
    await eventually(() => expect(link.status.readOnlyReason.code).toBe('projectChanged'));

    await install();

    await untilFresh(link, ['Speed']);
    expect(link.status.readOnlyReason).toBeNull();
});

test('a file with a byte-order mark and Windows line ends installs', async () => {
    const text = await skidFileText(site.plc, { version: '3.0' });

    await site.gateway.manager.install(`\uFEFF${text.replaceAll('\n', '\r\n')}`);

    expect(await installedVersion()).toBe('3.0');
});

test.each([
    ['was edited', (text) => text.replace('"2.0"', '"2.1"'), 'The checksum does not match'],
    ['is cut short', (text) => text.slice(0, 500), 'The file is incomplete'],
    ['is too large', (text) => text.padEnd(MAX_FILE_BYTES + 1), '10 MB at most'],
])('a file that %s is refused with its cause, and the old project runs on', async (_name, damage, cause) => {
    const answer = await site.gateway.manager.upload(damage(await skidFileText(site.plc, { version: '2.0' })));

    expect(await answer.text()).toContain(cause);
    expect(await installedVersion()).toBe('1.0');
});

test('the Manager gives the installed file back', async () => {
    const answer = await site.gateway.manager.fetch('/project/file');

    expect(await answer.text()).toBe(await skidFileText(site.plc));
});
