import { fileURLToPath } from 'node:url';
import { WEB_FOLDER } from '@lineside/web';
import cookieParser from 'cookie-parser';
import helmet from 'helmet';

const OWN_ASSETS = fileURLToPath(new URL('../../public', import.meta.url));

// The pages are plain HTTP on loopback, and their forms must carry an Origin, which "no-referrer" would hide.
const HEADERS = {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null, frameAncestors: ["'none'"] } },
    strictTransportSecurity: false,
    referrerPolicy: { policy: 'same-origin' },
};

export function setUpPages(app) {
    app.use(helmet(HEADERS), cookieParser());
    app.useStaticAssets(WEB_FOLDER, { prefix: '/assets' });
    app.useStaticAssets(OWN_ASSETS, { prefix: '/assets' });
    app.use((_request, response, next) => {
        response.set('Cache-Control', 'no-store');
        next();
    });
}
