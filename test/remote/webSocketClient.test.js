import { once } from 'node:events';
import net from 'node:net';
import { FrameBuffer } from '@lineside/core/protocols/shared/FrameBuffer.js';
import { decodeFrame, frameLength } from '@lineside/core/remote/websocket/frames.js';
import { WebSocketClient } from '@lineside/core/remote/websocket/WebSocketClient.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { WebSocketServer } from 'ws';
import { expectReadOrRefused } from '../contract/damagedBytes.js';
import { eventually } from '../support/eventually.js';

const MAX_MESSAGE_BYTES = 200000;

function createClient({ write = () => null, crypto = nodePlatform.crypto }) {
    const heard = { texts: [], closeCodes: [] };
    const client = new WebSocketClient({
        crypto,
        write,
        maxMessageBytes: MAX_MESSAGE_BYTES,
        onText: (text) => heard.texts.push(text),
        onClose: (closeCode) => heard.closeCodes.push(closeCode),
    });
    return { client, ...heard };
}

describe('against a ws server', () => {
    let server;
    let socket;

    afterEach(() => {
        socket.destroy();
        server.close();
    });

    async function connect({ piecesOf = (chunk) => [chunk] } = {}) {
        server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
        await once(server, 'listening');
        socket = net.connect(server.address().port, '127.0.0.1');
        const own = createClient({ write: (bytes) => socket.write(bytes) });
        socket.on('data', (chunk) => piecesOf(new Uint8Array(chunk)).forEach((piece) => own.client.receive(piece)));
        await own.client.requestUpgrade({ path: '/v1', bearer: 'a.ticket' });
        const [peer, request] = await once(server, 'connection');
        return { ...own, peer, request };
    }

    test('the ticket travels as the bearer header', async () => {
        const { request } = await connect();

        expect(request.headers.authorization).toBe('Bearer a.ticket');
    });

    test.each([0, 125, 126, 65535, 65536, MAX_MESSAGE_BYTES])(
        'a text of %i bytes goes there and back',
        async (size) => {
            const { client, peer, texts } = await connect();
            peer.on('message', (data) => peer.send(data.toString()));

            client.sendText('x'.repeat(size));

            await eventually(() => expect(texts).toEqual(['x'.repeat(size)]));
        },
    );

    test('a stream that arrives one byte at a time gives the same texts', async () => {
        const { peer, texts } = await connect({ piecesOf: (chunk) => [...chunk].map((byte) => Uint8Array.of(byte)) });
        const sent = ['Kühlwasser 21 °C 🔥', 'y'.repeat(300)];

        sent.forEach((text) => peer.send(text));

        await eventually(() => expect(texts).toEqual(sent));
    });

    test('fragments are joined, with a ping between them and a character cut in two', async () => {
        const { peer, texts } = await connect();
        const bytes = Buffer.from('Öl');

        peer.send(bytes.subarray(0, 1), { binary: false, fin: false });
        peer.ping();
        peer.send(bytes.subarray(1), { binary: false });

        await eventually(() => expect(texts).toEqual(['Öl']));
    });

    test('a ping is answered with its own payload', async () => {
        const { peer } = await connect();

        peer.ping('anyone there');

        expect(String((await once(peer, 'pong'))[0])).toBe('anyone there');
    });

    test('the server’s close code is reported, and its close is answered', async () => {
        const { peer, closeCodes } = await connect();

        peer.close(4001);

        expect((await once(peer, 'close'))[0]).toBe(1000);
        expect(closeCodes).toEqual([4001]);
    });
});

describe('against bytes that no good server sends', () => {
    // RFC 6455, 1.3.
    const crypto = {
        ...nodePlatform.crypto,
        randomBytes: (count) => new TextEncoder().encode('the sample nonce'.slice(0, count)),
    };
    const ACCEPTED =
        'HTTP/1.1 101 Switching Protocols\r\nUpgrade: websocket\r\nConnection: Upgrade\r\n' +
        'Sec-WebSocket-Accept: s3pPLMBiTxaQ9kYGzzhZRbK+xOo=\r\n\r\n';

    async function askedClient() {
        const { client } = createClient({ crypto });
        await client.requestUpgrade({ path: '/v1', bearer: 'a.ticket' });
        return client;
    }

    test.each([
        ['a wrong accept value', ACCEPTED.replace('s3pP', 'AAAA'), 'notAGateway'],
        [
            'an extension that was not asked for',
            ACCEPTED.replace('\r\n', '\r\nSec-WebSocket-Extensions: x\r\n'),
            'notAGateway',
        ],
        ['a web page', 'HTTP/1.1 200 OK\r\n\r\n<html>', 'notAGateway'],
        ['headers without end', `HTTP/1.1 101\r\n${'X: y\r\n'.repeat(2000)}`, 'notAGateway'],
        ['401', 'HTTP/1.1 401 Unauthorized\r\n\r\n', 'ticketRefused'],
        ['404', 'HTTP/1.1 404 Not Found\r\n\r\n', 'gatewayVersionDiffers'],
    ])('a response with %s is refused', async (_name, response, code) => {
        const client = await askedClient();

        expect(() => client.receive(Buffer.from(response))).toThrow(expect.objectContaining({ code }));
    });

    test.each([
        ['a length of terabytes, before any payload', '817f0000010000000000'],
        ['a masked frame', '81810000000041'],
        ['a reserved bit', 'c10141'],
        ['a binary frame', '820141'],
        ['a continuation of nothing', '800141'],
        ['a new text amid fragments', '010141810141'],
        ['a fragmented ping', '0900'],
        ['a long ping', '897e0100'],
        ['text that is not UTF-8', '8102c328'],
        ['fragments past the limit', `0100${`007effff${'41'.repeat(0xffff)}`.repeat(4)}`],
    ])('%s is refused', async (_name, frames) => {
        const client = await askedClient();
        client.receive(Buffer.from(ACCEPTED));

        expect(() => client.receive(Buffer.from(frames, 'hex'))).toThrow(
            expect.objectContaining({ code: 'gatewayBadMessage' }),
        );
    });

    test('damaged frames are read or refused, and nothing else happens', () => {
        const frames = Buffer.from('010348656c890080026c6f817e00026869880203e8', 'hex');

        expectReadOrRefused(frames, (bytes) =>
            new FrameBuffer((start) => frameLength(start, MAX_MESSAGE_BYTES)).push(bytes).map(decodeFrame),
        );
    });

    test('a ticket cannot add a header of its own', async () => {
        const asked = createClient({}).client.requestUpgrade({ path: '/v1', bearer: 'a\r\nX: y' });

        await expect(asked).rejects.toMatchObject({ code: 'ticketRefused' });
    });
});
