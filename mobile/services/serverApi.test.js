import { createManualClock } from '@lineside/test/support/manualClock.js';
import { createServerApi } from './serverApi';

const SESSION = { serverUrl: 'https://server.lineside.test', token: 'token' };

function apiThatGets(status, contentType, body) {
    const http = async () => ({ status, headers: { get: () => contentType }, json: async () => JSON.parse(body) });
    return createServerApi({ http, platform: { clock: createManualClock() } });
}

test.each([
    ['a 401', 401, 'application/json', '{}', 'signedOut'],
    ['a refusal', 403, 'application/json', '{"error":{"code":"notAMember","message":""}}', 'notAMember'],
    ['a proxy’s error page', 502, 'text/html', '<html>', 'serverUnavailable'],
    ['a body that breaks off', 200, 'application/json', '{"person":', 'serverUnavailable'],
    ['some other site’s page', 200, 'text/html', '<html>', 'requestNotUnderstood'],
    ['JSON of another shape', 200, 'application/json', '{}', 'requestNotUnderstood'],
])('%s fails with its own code', async (_name, status, contentType, body, code) => {
    await expect(apiThatGets(status, contentType, body).me(SESSION)).rejects.toMatchObject({ code });
});

test('a page that answers 200 to everything is not taken for an unregistration', async () => {
    await expect(apiThatGets(200, 'text/html', '<html>').unregisterPush(SESSION, 'bottling')).rejects.toBeDefined();
});

test('a request that passes its deadline fails, and is aborted', async () => {
    const clock = createManualClock();
    const http = jest.fn(() => new Promise(() => null));
    const failure = createServerApi({ http, platform: { clock } })
        .relayWay(SESSION, '7KQ2-9XMD')
        .catch((error) => error);

    await clock.advance(20000);

    expect(await failure).toMatchObject({ code: 'serverUnavailable' });
    expect(http.mock.lastCall[1].signal.aborted).toBe(true);
});
