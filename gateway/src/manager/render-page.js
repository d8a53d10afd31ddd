import { fileURLToPath } from 'node:url';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import { formatFingerprint } from '@lineside/core/remote/fingerprint.js';
import { icon } from '@lineside/web';
import { Eta } from 'eta';

const templates = new Eta({ cache: true, views: fileURLToPath(new URL('../../views', import.meta.url)) });

// The pages are read on the gateway's own PC, so its time zone is the reader's.
const HELPERS = {
    icon,
    formatFingerprint,
    formatDate: new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium' }).format,
    formatTime: new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium' }).format,
    formatCount: new Intl.NumberFormat('en-GB').format,
    protocolName: (protocol) => PROTOCOLS[protocol].name,
};

export function renderPage(view, data) {
    return templates.render(view, { ...HELPERS, ...data });
}

/** Thrown for a form that was not accepted. Its page is shown again, with what was wrong. */
export class FormRefusal extends Error {
    constructor(page) {
        super('The form was not accepted.');
        this.page = page;
    }
}
