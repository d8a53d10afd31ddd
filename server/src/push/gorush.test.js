import { once } from 'node:events';
import http from 'node:http';
import { postToForwarder } from './gorush.js';

const NOTIFICATION = { id: 'first', platform: 'android', token: 'device', title: 'Bottling', message: '1 warning' };

async function postTo(handleRequest, signal) {
    const forwarder = http.createServer(handleRequest);
    await once(forwarder.listen(0, '127.0.0.1'), 'listening');
    const url = `http://127.0.0.1:${forwarder.address().port}/api/push`;
    return postToForwarder({ url }, [NOTIFICATION], signal).finally(() => forwarder.close().closeAllConnections());
}

test('a forwarder that answers with an error status took nothing', async () => {
    await expect(postTo((_request, response) => response.writeHead(502).end())).rejects.toThrow('status 502');
});

test('an answer that is not Gorush’s uses up one of the push’s tries', async () => {
    const reasons = await postTo((_request, response) => response.end('OK'));

    expect(reasons.get('first')).toContain('not as Gorush does');
});

test('a forwarder that has the request and never answers uses up one of the push’s tries', async () => {
    const timeout = new AbortController();

    const reasons = await postTo(() => timeout.abort(), timeout.signal);

    expect(reasons.get('first')).toContain('did not answer in time');
});
