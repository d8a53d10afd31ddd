import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { httpFetch } from '@lineside/test/support/server/httpFetch.js';
import WebSocket from 'ws';
import { loopbackUrl } from './ports.js';
import { startPhoneProxy } from './startPhoneProxy.js';

let echo, serverUrl, proxy, proxyUrl;

beforeEach(async () => {
    echo = http.createServer(async (request, response) => {
        const heard = { path: request.url, origin: request.headers.origin, body: await readText(request) };
        response.writeHead(303, { Location: 'lineside://signed-in' }).end(JSON.stringify(heard));
    });
    await once(echo.listen(0, '127.0.0.1'), 'listening');
    serverUrl = loopbackUrl(echo.address().port);
    proxy = await startPhoneProxy({ host: '127.0.0.1', port: 0, serverUrl });
    proxyUrl = loopbackUrl(proxy.port);
});

afterEach(async () => {
    echo.close().closeAllConnections();
    await proxy.stop();
});

function postFormFrom(Origin) {
    return httpFetch(`${proxyUrl}/auth/sign-in?state=7`, { method: 'POST', headers: { Origin }, body: 'email=a' });
}

test('a form from the proxy’s own page reaches the server as from the server’s', async () => {
    const answer = await postFormFrom(proxyUrl);

    expect(await answer.json()).toEqual({ path: '/auth/sign-in?state=7', origin: serverUrl, body: 'email=a' });
});

test('a form from any other page keeps its origin, for the server to refuse', async () => {
    const answer = await postFormFrom('http://elsewhere.test');

    expect(await answer.json()).toMatchObject({ origin: 'http://elsewhere.test' });
});

test('the server’s redirect to the app is passed on', async () => {
    const { status, headers } = await postFormFrom(proxyUrl);

    expect([status, headers.get('Location')]).toEqual([303, 'lineside://signed-in']);
});

test('with the server off, a request fails as it would without the proxy', async () => {
    await once(echo.close(), 'close');

    await expect(postFormFrom(proxyUrl)).rejects.toMatchObject({ code: 'ECONNRESET' });
});

test('a phone gets only the pushes for its own token', async () => {
    const phone = new WebSocket(`${proxyUrl}/pushes/mine`);
    await once(phone, 'open');

    proxy.showPush({ token: 'theirs', title: 'For another phone' });
    proxy.showPush({ token: 'mine', title: 'Pumps tripped' });

    const [message] = await once(phone, 'message');
    expect(JSON.parse(message).title).toBe('Pumps tripped');
});
