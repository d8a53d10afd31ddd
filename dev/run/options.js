import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { DevError } from './DevError.js';
import { EVERY_ADDRESS, LOOPBACK, portsFor } from './ports.js';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const USAGE = `Usage: npm run dev -- [options]

  --lan             Let phones on this computer's network in
  --no-demo         Leave the demo out of a new installation of the app
  --reset           Start over, with a new gateway, database and keys
  --port-offset N   Add N to every port, and keep a separate state and database
  --help            Show this`;

const OPTIONS = {
    lan: { type: 'boolean', default: false },
    'no-demo': { type: 'boolean', default: false },
    reset: { type: 'boolean', default: false },
    'port-offset': { type: 'string', default: '0' },
    help: { type: 'boolean', default: false },
};

const DEFAULT_POSTGRES_URL = 'postgres://postgres@127.0.0.1:5432/postgres';
const MAX_PORT_OFFSET = 50000;

function readArguments(args) {
    try {
        return parseArgs({ args, options: OPTIONS }).values;
    } catch (error) {
        throw new DevError(`${error.message}\n\n${USAGE}`);
    }
}

function readPortOffset(text) {
    if (!/^\d+$/.test(text) || Number(text) > MAX_PORT_OFFSET) {
        throw new DevError(`--port-offset takes a whole number from 0 to ${MAX_PORT_OFFSET}.`);
    }
    return Number(text);
}

export function readOptions(args, environment) {
    const values = readArguments(args);
    const offset = readPortOffset(values['port-offset']);
    const subfolder = offset ? `offset-${offset}` : '';
    const state = path.join(ROOT, 'dev/.state', subfolder);
    return {
        wantsHelp: values.help,
        wantsReset: values.reset,
        wantsDemo: !values['no-demo'],
        isOnLan: values.lan,
        /** Where the parts that a phone talks to listen. All others stay on loopback. */
        phoneBind: values.lan ? EVERY_ADDRESS : LOOPBACK,
        ports: portsFor(offset),
        database: {
            postgresUrl: environment.DATABASE_URL || DEFAULT_POSTGRES_URL,
            name: offset ? `lineside_dev_${offset}` : 'lineside_dev',
        },
        folders: {
            gateway: path.join(state, 'gateway'),
            opcuaIdentity: path.join(state, 'opcua-plc'),
            logs: path.join(state, 'logs'),
            // Not in the state folder, as file pickers hide a name that starts with a dot.
            projects: path.join(ROOT, 'dev/projects', subfolder),
        },
    };
}
