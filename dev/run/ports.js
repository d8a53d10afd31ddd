import { once } from 'node:events';
import net from 'node:net';
import { DEFAULT_GATEWAY_PORT } from '@lineside/core/remote/messages.js';
import { BRIDGE_PORT } from '../bridge/constants.js';
import { DEMO_PORTS } from '../demo/project.js';
import { DevError } from './DevError.js';

export const LOOPBACK = '127.0.0.1';
export const EVERY_ADDRESS = '0.0.0.0';

/** From `ports.relay` upwards. Few, as a phone on a cable needs each one forwarded. */
export const RELAY_PORT_COUNT = 2;

const LISTENERS = {
    metro: [8081, "a development build's Metro"],
    preview: [8082, 'the preview'],
    designer: [8083, 'the designer'],
    server: [8084, 'the server'],
    phoneProxy: [8085, "a development build's way to the server"],
    forwarder: [8088, 'the fake push forwarder'],
    bridge: [BRIDGE_PORT, "the preview's bridge"],
    relay: [7400, 'the relay'],
    gateway: [DEFAULT_GATEWAY_PORT, 'the gateway'],
    manager: [7501, "the gateway's Manager"],
    modbus: [DEMO_PORTS.modbus, 'the pump station on Modbus TCP'],
    s7: [DEMO_PORTS.s7, 'the pump station on S7'],
    logix: [DEMO_PORTS.logix, 'the pump station on Logix'],
    opcua: [DEMO_PORTS.opcua, 'the pump station on OPC UA'],
};

export function portsFor(offset) {
    return Object.fromEntries(Object.entries(LISTENERS).map(([name, [port]]) => [name, port + offset]));
}

export function loopbackUrl(port) {
    return `http://${LOOPBACK}:${port}`;
}

/** A person may type either name into the browser. */
export function originsOf(port) {
    return [loopbackUrl(port), `http://localhost:${port}`];
}

async function faultOf(name, port) {
    const probe = net.createServer();
    try {
        await once(probe.listen(port, LOOPBACK), 'listening');
    } catch ({ code }) {
        const [, purpose] = LISTENERS[name];
        return `Port ${port}, for ${purpose}, ${code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`}.`;
    }
    await once(probe.close(), 'close');
    return null;
}

/** Names every port that is taken, before anything has started. */
export async function checkPorts(ports) {
    const results = await Promise.all(Object.entries(ports).map(([name, port]) => faultOf(name, port)));
    const faults = results.filter(Boolean);
    if (faults.length > 0) {
        const advice =
            'Stop the other program, which may be an earlier `npm run dev`. Or move every port: npm run dev -- --port-offset 1000';
        throw new DevError([...faults, '', advice].join('\n'));
    }
}
