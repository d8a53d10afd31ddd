import { once } from 'node:events';
import net from 'node:net';
import jsmodbus from 'jsmodbus';
import ModbusSerial from 'modbus-serial';

const HOST = '127.0.0.1';

/** Each area of either server holds this many registers or bits. */
export const PEER_SIZE = 1024;

function emptyMemory() {
    return {
        coils: Buffer.alloc(PEER_SIZE / 8),
        discrete: Buffer.alloc(PEER_SIZE / 8),
        holding: Buffer.alloc(2 * PEER_SIZE),
        input: Buffer.alloc(2 * PEER_SIZE),
    };
}

async function listen(server) {
    await once(server.listen(0, HOST), 'listening');
    return server.address().port;
}

function close(server) {
    return new Promise((resolve) => server.close(resolve));
}

export async function startJsmodbusServer() {
    const memory = emptyMemory();
    const server = net.createServer({ noDelay: true }, (socket) => socket.on('error', () => socket.destroy()));
    new jsmodbus.server.TCP(server, memory);
    return { memory, host: HOST, port: await listen(server), stop: () => close(server) };
}

function vectorOver({ coils, discrete, holding, input }) {
    function known(offset) {
        if (offset >= PEER_SIZE) {
            throw Object.assign(new Error('Illegal data address'), { modbusErrorCode: 2 });
        }
        return offset;
    }
    const maskOf = (offset) => 1 << (known(offset) & 7);
    return {
        getCoil: (offset) => (coils[offset >> 3] & maskOf(offset)) !== 0,
        getDiscreteInput: (offset) => (discrete[offset >> 3] & maskOf(offset)) !== 0,
        getHoldingRegister: (offset) => holding.readUInt16BE(2 * known(offset)),
        getInputRegister: (offset) => input.readUInt16BE(2 * known(offset)),
        setCoil(offset, isOn) {
            coils[offset >> 3] = isOn ? coils[offset >> 3] | maskOf(offset) : coils[offset >> 3] & ~maskOf(offset);
        },
        setRegister(offset, word) {
            holding.writeUInt16BE(word, 2 * known(offset));
        },
    };
}

export async function startModbusSerialServer() {
    // This server takes port 0 to mean 502, so a free port is found for it.
    const placeholder = net.createServer();
    const port = await listen(placeholder);
    await close(placeholder);

    const memory = emptyMemory();
    const server = new ModbusSerial.ServerTCP(vectorOver(memory), { host: HOST, port });
    await once(server, 'initialized');
    return { memory, host: HOST, port, stop: () => close(server) };
}
