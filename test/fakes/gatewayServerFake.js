import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { TICKET_ALGORITHM, TICKET_LIFETIME_MS } from '@lineside/core/remote/server/tickets.js';
import { WebSocketServer } from 'ws';

const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');

/**
 * As much of the server as a gateway needs, with no database and no relay. It takes any enrolment code, and signs
 * whatever ticket a test asks for, also those that the real server never would.
 */
export async function startGatewayServerFake() {
    const keys = generateKeyPairSync('ed25519');
    const state = {
        name: 'Bottling',
        relayId: '7KQ2-9XMD',
        ticketKey: keys.publicKey.export({ format: 'jwk' }),
        isPro: false,
        proUntil: null,
        revocations: { ids: [], issuedBefore: 0 },
    };
    let clockAheadMs = 0;
    const serverTime = () => Date.now() + clockAheadMs;
    const send = (socket, message) => socket.send(JSON.stringify({ ...message, serverTime: serverTime() }));

    function answer(socket, { type, notices, ...health }) {
        if (type === 'heartbeat') {
            fake.heartbeats.push(health);
            send(socket, { type });
            return;
        }
        fake.notices.push(...notices);
        if (fake.givesReceipts) {
            send(socket, { type: 'receipt', number: notices.at(-1).number });
        }
    }

    const server = http.createServer((_request, response) => response.end(JSON.stringify({ ...state, token: 'any' })));
    const uplinks = new WebSocketServer({ server }).on('connection', (socket) => {
        socket.on('error', () => socket.terminate());
        socket.on('message', (data) => answer(socket, JSON.parse(data)));
        send(socket, { type: 'state', ...state });
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');

    const fake = {
        url: `http://127.0.0.1:${server.address().port}`,
        code: '7KQ2-9XMD-4TWB',
        notices: [],
        heartbeats: [],
        givesReceipts: true,
        now: serverTime,

        /** A signed-in phone, with its `claims` and `ticket(fingerprint, changes)`. */
        session(role, fields) {
            const name = role[0].toUpperCase() + role.slice(1);
            const ids = { sub: randomUUID(), sid: randomUUID(), grant: randomUUID() };
            const claims = { ...ids, name, email: `${role}@lineside.test`, role, ...fields };
            function ticket(aud, changes) {
                const iat = Math.floor(serverTime() / 1000);
                const payload = { ...claims, aud, iat, exp: iat + TICKET_LIFETIME_MS / 1000, ...changes };
                const signed = `${encode({ alg: TICKET_ALGORITHM })}.${encode(payload)}`;
                return `${signed}.${sign(null, Buffer.from(signed), keys.privateKey).toString('base64url')}`;
            }
            return { claims, ticket };
        },
        changeState(changes) {
            Object.assign(state, changes);
            uplinks.clients.forEach((socket) => send(socket, { type: 'state', ...state }));
        },
        moveClock(byMs) {
            clockAheadMs += byMs;
            fake.changeState({});
        },
        revoke: (id) => fake.changeState({ revocations: { ids: [...state.revocations.ids, id], issuedBefore: 0 } }),
        closeUplinks: (closeCode) => uplinks.clients.forEach((socket) => socket.close(closeCode)),
        async stop() {
            uplinks.clients.forEach((socket) => socket.terminate());
            server.closeAllConnections();
            await new Promise((resolve) => server.close(resolve));
        },
    };
    return fake;
}
