import { fileURLToPath } from 'node:url';
import { formatFingerprint } from '@lineside/core/remote/fingerprint.js';
import { icon } from '@lineside/web';
import { Eta } from 'eta';

const eta = new Eta({ views: fileURLToPath(new URL('../../views', import.meta.url)), cache: true });

const ROLE_WORDING = {
    viewer: { name: 'Viewer', hint: 'Watches values and alarms' },
    operator: { name: 'Operator', hint: 'Watches, operates and acknowledges' },
    admin: { name: 'Admin', hint: 'Operates, and manages the members' },
};

/** `<%= %>` escapes, and is the only way that a person's text reaches a page. */
export function renderView(view, data) {
    return eta.render(view, {
        icon,
        formatFingerprint,
        roles: ROLE_WORDING,
        form: { values: {}, errors: {} },
        flash: {},
        ...data,
    });
}
