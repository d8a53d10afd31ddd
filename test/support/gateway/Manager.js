import Papa from 'papaparse';
import { eventually } from '../eventually.js';
import { Browser } from '../server/Browser.js';
import { httpFetch } from '../server/httpFetch.js';

const BOUNDARY = 'a-boundary-that-no-project-holds';

function devicePath(deviceId, verb = '') {
    return `/device${verb}?id=${encodeURIComponent(deviceId)}`;
}

/** Somebody at the gateway's Manager page. Each method throws if the page refuses. */
export class Manager {
    static async open(link) {
        const manager = new Manager();
        manager.browser = new Browser(new URL(link).origin);
        await manager.browser.open(link);
        return manager;
    }

    /** One request with this browser's cookie, whose answer is not read as a page. */
    fetch(path, { headers, ...options } = {}) {
        const { origin, cookies } = this.browser;
        const [Cookie] = [...cookies].map(([name, value]) => `${name}=${value}`);
        return httpFetch(origin + path, { ...options, headers: { Cookie, Origin: origin, ...headers } });
    }

    async textOf(path) {
        return (await this.browser.open(path)).text;
    }

    /** Sends a file's text or bytes through the project form, and gives the answer whatever it is. */
    upload(content) {
        const head = `--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="plant.lineside.json"\r\n\r\n`;
        const body = Buffer.concat([head, content, `\r\n--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
        const headers = { 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` };
        return this.fetch('/project', { method: 'POST', headers, body });
    }

    async install(text) {
        const answer = await this.upload(text);
        if (answer.status >= 400) {
            throw new Error(`The project was refused: ${await answer.text()}`);
        }
    }

    async isEnrolled() {
        return !(await this.textOf('/server')).includes('Not enrolled');
    }

    /** Resolves once the gateway has heard from the server, and so takes tickets. */
    async enrol({ serverUrl, code }) {
        await this.browser.submit('/server', { action: '/server', values: { serverUrl, code } });
        await this.reconnectToServer();
    }

    /** Presses "Try now" until the server is connected. */
    reconnectToServer() {
        return eventually(async () => {
            if (!(await this.browser.post('/server/retry')).text.includes('Server connected')) {
                throw new Error('The gateway is not connected to its server');
            }
        });
    }

    setRemoteControl(isOn) {
        return this.browser.submit('/', { action: '/remote-control', values: { isOn } });
    }

    /** Trusts the certificate that an OPC UA device presents, once the page asks about it. */
    async trustDevice(deviceId) {
        const fingerprint = await eventually(async () => {
            const { document } = await this.browser.open(devicePath(deviceId));
            return document.querySelector('button[name="fingerprint"]').getAttribute('value');
        });
        await this.browser.submit(devicePath(deviceId), {
            action: devicePath(deviceId, '/trust'),
            values: { fingerprint },
        });
    }

    saveDeviceLogin(deviceId, values) {
        return this.browser.submit(devicePath(deviceId), { action: devicePath(deviceId, '/login'), values });
    }

    /** The link in the QR code. */
    async appLink() {
        return (await this.browser.open('/')).document.querySelector('.qr a').getAttribute('href');
    }

    /** The connection that scanning the QR code fills in. */
    async connection() {
        const { name, host, port, relayId, fingerprint } = Object.fromEntries(
            new URLSearchParams((await this.appLink()).split('?')[1]),
        );
        return { name, host, port: Number(port), relayId, certFingerprint: fingerprint };
    }

    /** The exported log, newest first, as objects keyed by its column names. */
    async auditLog() {
        const text = await (await this.fetch('/audit/export')).text();
        return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
    }
}
