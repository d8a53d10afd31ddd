import { WEB_FOLDER } from '@lineside/web';
import cookieParser from 'cookie-parser';
import helmet from 'helmet';
import { ProblemsFilter } from './problems.filter.js';

const BODY_LIMIT = '16kb';

// Longer than a reverse proxy keeps an idle connection, so that it never reuses one that is closing.
const KEEP_ALIVE_MS = 125000;

function policySourceOf(link) {
    const { origin, protocol } = new URL(link);
    return protocol.startsWith('http') ? origin : protocol;
}

function securityHeaders({ isHttps, returnLinks, browserOrigins }) {
    return helmet({
        contentSecurityPolicy: {
            useDefaults: false,
            directives: {
                defaultSrc: ["'self'"],
                baseUri: ["'none'"],
                objectSrc: ["'none'"],
                frameAncestors: ["'none'"],
                // Browsers apply this to the redirect that follows a form, too.
                formAction: ["'self'", ...new Set(returnLinks.map(policySourceOf))],
            },
        },
        // It would cut a sign-in window off from the allowed page that opened it.
        crossOriginOpenerPolicy: browserOrigins.length === 0,
        // Under "no-referrer" browsers hide a form's Origin, which the pages check.
        referrerPolicy: { policy: 'same-origin' },
        strictTransportSecurity: isHttps,
        xFrameOptions: { action: 'deny' },
    });
}

function forbidCaching(_request, response, next) {
    response.set('Cache-Control', 'no-store');
    next();
}

export function configureHttp(app, settings) {
    app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
    app.set('trust proxy', settings.trustedProxies);
    app.use(securityHeaders(settings));
    app.enableCors({ origin: settings.browserOrigins, allowedHeaders: ['Authorization', 'Content-Type'] });
    app.useStaticAssets(WEB_FOLDER, { prefix: '/assets', maxAge: '1h' });
    app.use(forbidCaching, cookieParser());
    app.useBodyParser('json', { limit: BODY_LIMIT });
    app.useBodyParser('urlencoded', { limit: BODY_LIMIT, extended: false });
    app.useGlobalFilters(new ProblemsFilter());
}
