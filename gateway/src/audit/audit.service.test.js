import { text } from 'node:stream/consumers';
import { useDatabases } from '@lineside/test/support/gateway/useDatabases.js';
import { createManualClock } from '@lineside/test/support/manualClock.js';
import { auditCsv } from './audit-csv.js';
import { AuditService, ENTRIES_KEPT, REFUSALS_KEPT } from './audit.service.js';

const databases = useDatabases();
const WRITE = { person: 'Operator', action: 'write', subject: 'Speed', outcome: 'confirmed' };

async function startAudit() {
    await databases.closeAll();
    const { database, dataSource } = await databases.open();
    const audit = new AuditService({ clock: createManualClock() }, database);
    await audit.onModuleInit();
    const fill = (count, outcome) =>
        dataSource.query(
            `WITH RECURSIVE each(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM each WHERE n < ?)
             INSERT INTO audit_entry (at, person, action, subject, outcome) SELECT 0, '', 'write', n, ? FROM each`,
            [count, outcome],
        );
    const count = async (outcome) =>
        (await dataSource.query('SELECT count(*) AS n FROM audit_entry WHERE outcome = ?', [outcome]))[0].n;
    return { audit, fill, count };
}

async function exportedLines(audit) {
    return (await text(auditCsv(audit))).trimEnd().split('\r\n').slice(1);
}

test('a command that a crash cut short is in the log, with an unknown outcome', async () => {
    await (await startAudit()).audit.begin([WRITE]);

    const { audit } = await startAudit();

    expect(await audit.page({ count: 10 })).toMatchObject([{ subject: 'Speed', outcome: 'unknown' }]);
});

test('the log does not grow past its limit', async () => {
    await (await startAudit()).fill(ENTRIES_KEPT + 5, 'confirmed');

    const { count } = await startAudit();

    expect(await count('confirmed')).toBe(ENTRIES_KEPT);
});

test('a stream of refusals is cut back while the gateway runs, and pushes out no write', async () => {
    const { audit, fill, count } = await startAudit();
    await audit.note(WRITE);
    await fill(REFUSALS_KEPT, 'refused');

    await audit.finish(await audit.begin(Array(1000).fill(WRITE)), { outcome: 'refused' });
    await audit.note(WRITE);

    expect([await count('refused'), await count('confirmed')]).toEqual([REFUSALS_KEPT, 2]);
});

test('the export has every entry, however many', async () => {
    const { audit, fill } = await startAudit();
    await fill(1234, 'confirmed');

    expect(await exportedLines(audit)).toHaveLength(1234);
});

test('in the export, text that looks like a formula stays text and a negative number stays a number', async () => {
    const { audit } = await startAudit();

    await audit.note({ ...WRITE, person: '=1+1\n"x"', subject: '@Speed', oldValue: -5, newValue: false });

    expect(await exportedLines(audit)).toEqual([
        `2027-01-01T08:00:00.000Z,"'=1+1\n""x""",,Write,"'@Speed",-5,Off,,Confirmed,`,
    ]);
});
