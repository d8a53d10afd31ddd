import { once } from 'node:events';
import http from 'node:http';
import { pipeline } from 'node:stream/promises';
import { WebSocketServer } from 'ws';

/** The server takes a form only from its own address. One from this proxy's address is from the same page. */
function headersFor({ headers }, serverUrl) {
    return headers.origin === `http://${headers.host}` ? { ...headers, origin: serverUrl } : headers;
}

async function forward(request, response, serverUrl) {
    const { method, url: path } = request;
    const onward = http.request(serverUrl, { method, path, headers: headersFor(request, serverUrl) });
    const [[answer]] = await Promise.all([once(onward, 'response'), pipeline(request, onward)]);
    await pipeline(answer, response.writeHead(answer.statusCode, answer.headers));
}

/**
 * A development build's way to the server, which has no certificate and so stays on loopback. It also stands in for
 * Apple and Google: a WebSocket to `/pushes/<device token>` gets each push that `showPush` is given for that token.
 */
export async function startPhoneProxy({ host, port, serverUrl }) {
    const server = http.createServer((request, response) => {
        forward(request, response, serverUrl).catch(() => response.destroy());
    });
    await once(server.listen(port, host), 'listening');

    const pathsByPhone = new Map();
    new WebSocketServer({ server }).on('connection', (phone, { url }) => {
        pathsByPhone.set(phone, url);
        phone.on('error', () => phone.terminate()).on('close', () => pathsByPhone.delete(phone));
    });

    return {
        port: server.address().port,
        showPush(push) {
            for (const [phone, path] of pathsByPhone) {
                if (path === `/pushes/${push.token}`) {
                    phone.send(JSON.stringify(push));
                }
            }
        },
        async stop() {
            pathsByPhone.forEach((_path, phone) => phone.terminate());
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
