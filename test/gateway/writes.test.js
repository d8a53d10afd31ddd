import { eventually } from '../support/eventually.js';
import { ADDRESSES } from '../support/gateway/skid.js';
import { useSharedSite } from './useSite.js';

const site = useSharedSite();
const newestAuditEntry = async () => (await site.gateway.manager.auditLog())[0];

beforeEach(() => {
    site.plc.set(ADDRESSES.Speed, 40);
    site.plc.faults.ignoresFunction6 = false;
});

async function expectRefused(phone, write, code) {
    await phone.subscribe(['Speed', 'Spare', 'Jog']);
    const result = await phone.write({ tagId: 'Speed', raw: 55, ...write });

    expect(result).toMatchObject({ outcome: 'refused', error: { code } });
    expect(site.plc.writes).toEqual([]);
    expect(await newestAuditEntry()).toMatchObject({ Outcome: 'Refused', Reason: result.error.message });
}

test('a write is audited with person, old value, new value and outcome', async () => {
    const phone = await site.rawPhone();
    await phone.subscribe(['Speed']);

    await phone.write({ tagId: 'Speed', raw: -5 });

    const person = { Person: 'Operator', 'E-mail': 'operator@lineside.test' };
    expect(await newestAuditEntry()).toMatchObject({
        ...person,
        Subject: 'Speed',
        'Old value': '40',
        'New value': '-5',
        Outcome: 'Confirmed',
    });
});

test('the confirming read reaches the writer just before its result, and speaks for that tag alone', async () => {
    const phone = await site.rawPhone();
    await phone.subscribe(['Speed', 'Temperature']);

    const result = await phone.write({ tagId: 'Speed', raw: 55 });

    const before = phone.received[phone.received.indexOf(result) - 1];
    expect(before).toMatchObject({ type: 'value', values: [['Speed', 55]] });
    expect(before.polledDeviceId).toBeUndefined();
});

test('a write that the device ignores is not confirmed, with what the device holds', async () => {
    const phone = await site.rawPhone();
    await phone.subscribe(['Speed']);
    site.plc.faults.ignoresFunction6 = true;

    const result = await phone.write({ tagId: 'Speed', raw: 55 });

    expect(result).toMatchObject({ outcome: 'notConfirmed', error: { code: 'writeNotHeld', details: { value: 40 } } });
});

test('a viewer’s write is refused', async () => {
    await expectRefused(await site.rawPhone({ role: 'viewer' }), {}, 'viewerRole');
});

test.each([
    ['out of range', { raw: 101 }, 'outOfRange'],
    ['to a tag that no element writes', { tagId: 'Spare' }, 'writeNotInProject'],
    ['that would latch a button', { tagId: 'Jog', raw: true }, 'writeNotInProject'],
    ['from an old project', { checksum: '0'.repeat(64) }, 'projectChanged'],
])('a write %s is refused', async (_name, write, code) => {
    await expectRefused(await site.rawPhone(), write, code);
});

test('a write is refused while Remote control is off', async () => {
    await site.gateway.manager.setRemoteControl(false);

    await expectRefused(await site.rawPhone(), {}, 'remoteControlOff').finally(() =>
        site.gateway.manager.setRemoteControl(true),
    );
});

test('a write delivered 5 s late is refused', async () => {
    const proxy = await site.proxy();
    const phone = await site.rawPhone({ port: proxy.port });
    await phone.subscribe(['Speed']);

    proxy.delay(5000, ['up']);
    const result = await phone.write({ tagId: 'Speed', raw: 55 });

    expect(result).toMatchObject({ outcome: 'refused', error: { code: 'commandTooLate' } });
    expect(site.plc.writes).toEqual([]);
});

test('a write that its phone gave up on is not applied when the network returns', async () => {
    const proxy = await site.proxy();
    const { link } = await site.phone({ via: { port: proxy.port } });
    proxy.stall();

    const result = await link.write('Speed', 77);
    proxy.mend();

    await eventually(async () =>
        expect(await newestAuditEntry()).toMatchObject({ 'New value': '77', Outcome: 'Refused' }),
    );
    expect([result.outcome, site.plc.writes]).toEqual(['notConfirmed', []]);
});
