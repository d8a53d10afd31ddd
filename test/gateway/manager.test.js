import { formatFingerprint } from '@lineside/core/remote/fingerprint.js';
import { eventually } from '../support/eventually.js';
import { startGateway } from '../support/gateway/startGateway.js';
import { httpFetch } from '../support/server/httpFetch.js';
import { findFreePort } from '../support/server/startServer.js';
import { useSharedSite } from './useSite.js';

const PAGES = ['/', '/project', '/server', '/audit'];

describe('a running gateway', () => {
    const MARKUP = '<b id="x">&"Öl"';
    const site = useSharedSite({
        parts: {
            name: MARKUP,
            tags: [{ name: MARKUP, address: '40001' }],
            elements: [],
            alarms: [{ text: MARKUP, tagId: MARKUP, condition: 'true' }],
        },
    });
    const switchOff = (headers) => site.gateway.manager.fetch('/remote-control', { method: 'POST', headers });

    test.each([...PAGES, '/audit/export', '/project/file', '/device/client-certificate', '/open?token=guess'])(
        'keeps %s from somebody without the link',
        async (path) => {
            expect((await httpFetch(new URL(path, site.gateway.managerLink))).status).toBe(401);
        },
    );

    test('has its Manager on loopback only', () => {
        expect(new URL(site.gateway.managerLink).hostname).toBe('127.0.0.1');
    });

    test('takes the token out of the address bar, into a cookie that scripts cannot read', async () => {
        const { headers } = await httpFetch(site.gateway.managerLink);

        expect([headers.get('Location'), headers.getSetCookie()[0]]).toEqual([
            '/',
            expect.stringContaining('HttpOnly'),
        ]);
    });

    test.each(['https://example.com', 'http://127.0.0.1:1', 'null'])('refuses a form sent from %s', async (Origin) => {
        expect((await switchOff({ Origin })).status).toBe(403);
        expect(await site.gateway.manager.textOf('/')).toContain('Remote control is on');
    });

    test('refuses a request under a name that only points at this PC', async () => {
        const answer = await site.gateway.manager.fetch('/', { headers: { Host: 'rebound.example.com' } });

        expect(answer.status).toBe(403);
    });

    test('shows its fingerprint, its relay ID and its devices', async () => {
        const text = await site.gateway.manager.textOf('/');

        expect(text).toContain(formatFingerprint(site.gateway.fingerprint));
        expect(text).toContain('7KQ2-9XMD');
        expect(text).toContain(`Modbus TCP · 127.0.0.1:${site.plc.port} Online`);
    });

    test('has a QR code that opens the Connection Editor filled in', async () => {
        const { port, fingerprint, manager } = site.gateway;

        site.server.changeState({ name: 'Öl & Gas' });

        const query = `mode=remote&host=127.0.0.1&port=${port}&relayId=7KQ2-9XMD&fingerprint=${fingerprint}&name=%C3%96l%20%26%20Gas`;
        await eventually(async () => expect(await manager.appLink()).toBe(`lineside://connection-editor?${query}`));
    });

    test('keeps names and alarm texts as text on every page', async () => {
        site.server.changeState({ name: MARKUP });
        const { link, store } = await site.phone({
            session: site.server.session('operator', { name: MARKUP }),
            watch: [],
        });
        await link.acknowledge([...store.events.keys()]);

        for (const path of PAGES) {
            const { document, text } = await site.gateway.manager.browser.open(path);
            expect(text).toContain(MARKUP);
            expect(document.querySelector('#x')).toBeNull();
        }
    });
});

describe('a new gateway', () => {
    let gateway;

    beforeAll(async () => {
        gateway = await startGateway();
    });
    afterAll(() => gateway.stop());

    test('starts with Remote control off, and says what to do first', async () => {
        expect(await gateway.manager.textOf('/')).toMatch(
            /Install a project.*Enrol with your server.*Remote control is off/,
        );
    });

    test('keeps what was typed when its server cannot be reached', async () => {
        const serverUrl = `http://127.0.0.1:${await findFreePort()}`;

        const page = await gateway.manager.browser.post('/server', { serverUrl, code: '7kq2 9xmd 4twb' });

        expect(page.textOf('#serverUrl-note')).toMatch(/cannot be reached.*ECONNREFUSED/);
        expect(page.document.querySelector('#code').getAttribute('value')).toBe('7kq2 9xmd 4twb');
    });
});
