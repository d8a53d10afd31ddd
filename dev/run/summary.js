import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { styleText } from 'node:util';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import { formatFingerprint } from '@lineside/core/remote/fingerprint.js';
import { BRIDGE_PORT } from '../bridge/constants.js';
import { MEMBERS, OWNER, PASSWORD } from '../logins.js';
import { ROOT } from './options.js';
import { LOOPBACK, loopbackUrl } from './ports.js';

const LABEL_WIDTH = 19;
const PORT_WIDTH = 7;
const EXTRAS_WIDTH = 18;

const EXTRAS = {
    modbus: ({ unitId }) => `unit ID ${unitId}`,
    s7: ({ rack, slot }) => `rack ${rack}, slot ${slot}`,
    logix: (options) => `slot path ${options.path}`,
    opcua: () => 'sign and encrypt',
};

function row(label, text) {
    return `${label.padEnd(LABEL_WIDTH)}${text}`;
}

function section(title, lines) {
    return [styleText('bold', title, { stream: process.stdout }), ...lines].join('\n  ');
}

function lanAddresses() {
    return Object.values(networkInterfaces())
        .flat()
        .filter(({ family, internal }) => family === 'IPv4' && !internal)
        .map(({ address }) => address);
}

function previewLink(ports, route) {
    const link = new URL(route, loopbackUrl(ports.preview));
    if (ports.bridge !== BRIDGE_PORT) {
        link.searchParams.set('bridge', ports.bridge);
    }
    return link.href;
}

/** With --lan the QR code names a network address, which the preview's bridge would not dial. */
function editorRoute(appLink) {
    const { searchParams } = new URL(appLink);
    searchParams.set('host', LOOPBACK);
    return `/connection-editor?${searchParams}`;
}

function appSection(ports) {
    return section('Open in Chromium (a first visit waits for its bundle)', [
        row('The app', previewLink(ports, '/')),
        row('A fresh install', previewLink(ports, '/?fresh')),
        row('The designer', loopbackUrl(ports.designer)),
    ]);
}

function plantSection(plant, hosts) {
    const rows = Object.entries(EXTRAS).map(([protocol, extrasOf]) => {
        const { name } = PROTOCOLS[protocol];
        const { port, options } = plant.wayIn(protocol);
        const file = path.relative(ROOT, plant.fileOf(protocol));
        return row(name, `port ${String(port).padEnd(PORT_WIDTH)}${extrasOf(options).padEnd(EXTRAS_WIDTH)}${file}`);
    });
    return section(`The simulated pump station, at ${hosts.join(' and ')}`, [
        ...rows,
        row('OPC UA thumbprint', formatFingerprint(plant.opcuaThumbprint)),
    ]);
}

function remoteSection({ serverUrl, managerLink, appLink }, ports) {
    return section('Remote mode', [
        row('The server', serverUrl),
        row('Logins', [...MEMBERS, OWNER].map(({ email }) => email).join('  ')),
        row('Password', PASSWORD),
        row('Gateway Manager', managerLink),
        row('Add it to the app', previewLink(ports, editorRoute(appLink))),
    ]);
}

function phoneSection({ ports, isOnLan }, hosts) {
    const hint = isOnLan
        ? 'Anyone on this network can operate the simulator and use the test logins.'
        : 'For a phone on Wi-Fi: npm run dev -- --lan';
    return section('A development build', [
        row('Metro', hosts.map((host) => `http://${host}:${ports.metro}`).join('  ')),
        hint,
    ]);
}

export function summaryOf({ plant, remote, databaseProblem }, options) {
    const { ports, isOnLan, folders } = options;
    const hosts = isOnLan ? [LOOPBACK, ...lanAddresses()] : [LOOPBACK];
    const parts = [
        appSection(ports),
        plantSection(plant, hosts),
        remote
            ? remoteSection(remote, ports)
            : section('Remote mode is off. Panel mode and the designer work without it', databaseProblem.split('\n')),
        phoneSection(options, hosts),
        `Lineside is ready. Ctrl-C stops it. Logs are in ${path.relative(ROOT, folders.logs)}, help in docs/development.md.`,
    ];
    return `\n${parts.join('\n\n')}`;
}
