import { LogixAdapter } from './logix/adapter.js';
import { ModbusAdapter } from './modbus/adapter.js';
import { OpcuaAdapter } from './opcua/adapter.js';
import { S7Adapter } from './s7/adapter.js';

const ADAPTERS = { modbus: ModbusAdapter, s7: S7Adapter, logix: LogixAdapter, opcua: OpcuaAdapter };

/**
 * An adapter talks to one device, over one session at a time, and can connect again after it ends.
 *
 * - `connect()` opens the socket and the session. If it rejects, nothing is left open.
 * - `read(tags, { urgent })` gives `{ raw }` or `{ error }` for each tag, in order, and rejects if the link failed.
 *   Callers pass the same array for as long as the tags are the same, so its plan is made once.
 * - `write(tag, raw, { deadline })` resolves when the device acknowledges. It rejects with `timeout`, `connectionLost`,
 *   `badReply` or `writeUncertain` if the write may have been applied, and with any other code if it was not.
 * - `check()` makes one real read that needs no project, and rejects with what a person should change.
 * - `close()` ends the session politely and resolves when its socket is closed. `reset()` ends it at once, and drops
 *   what has not reached the device. Either one fails whatever is pending, `connect()` too.
 *
 * `onBroken(error)` reports an open session that ended by itself. `loadCredentials()` is for OPC UA.
 */
export function createAdapter({ device, platform, loadCredentials, onBroken }) {
    return new ADAPTERS[device.protocol]({ device, platform, loadCredentials, onBroken });
}
