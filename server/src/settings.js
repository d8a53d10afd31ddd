import { APP_RETURN_LINK } from '@lineside/core/remote/server/phoneApi.js';
import * as z from 'zod';
import { refuseToStart } from './common/refuse-to-start.js';

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const port = z.coerce.number().int().min(1).max(65535);
const host = z.union([z.ipv6(), z.hostname()]);

function url(isAcceptable) {
    return z.string().refine((text) => URL.canParse(text) && isAcceptable(new URL(text)));
}

function listOf(item) {
    return z
        .string()
        .transform((text) => text.split(/[\s,]+/).filter(Boolean))
        .pipe(z.array(item));
}

const isHttp = ({ protocol }) => protocol === 'http:' || protocol === 'https:';
const isOrigin = (address) => isHttp(address) && address.href === `${address.origin}/`;
const isPrivateInTransit = ({ protocol, hostname }) => protocol !== 'http:' || LOOPBACK_HOSTS.includes(hostname);
const toOrigin = (text) => new URL(text).origin;

// Each variable's rule, and what to say when it is broken.
const VARIABLES = {
    DATABASE_URL: [
        z.string().regex(/^postgres(ql)?:\/\//),
        'the address of a PostgreSQL database, such as postgres://user:password@host/lineside',
    ],
    PUBLIC_URL: [
        url((address) => isOrigin(address) && isPrivateInTransit(address)).transform(toOrigin),
        'the https address that people open, with no path, such as https://lineside.example.com',
    ],
    HOST: [host.default('127.0.0.1'), 'the address to listen on'],
    PORT: [port.default(8080), 'a port from 1 to 65535'],
    TRUST_PROXY: [
        listOf(z.union([z.enum(PROXY_RANGES), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).default(['loopback']),
        'the addresses or subnets of your reverse proxies, with commas between',
    ],
    RETURN_LINKS: [listOf(url(isPrivateInTransit)).default([]), 'links with commas between, http on loopback only'],
    BROWSER_ORIGINS: [listOf(url(isOrigin).transform(toOrigin)).default([]), 'origins with commas between'],
    RELAY_PORTS: [
        z
            .string()
            .transform((text) => text.split('-'))
            .pipe(z.tuple([port, port]).refine(([first, last]) => first <= last))
            .default([7400, 7449]),
        'a range of ports, such as 7400-7449',
    ],
    RELAY_HOST: [host.optional(), 'the host name at which phones reach the relay ports'],
    RELAY_BIND: [host.optional(), 'the address that the relay ports listen on'],
    RELAY_TUNNELS_PER_PERSON: [z.coerce.number().int().min(1).default(32), 'a whole number above 0'],
    PUSH_URL: [
        url((address) => isHttp(address) && !address.username && !address.password).optional(),
        'the address of the push forwarder, with no login in it, such as http://127.0.0.1:8088/api/push',
    ],
    PUSH_IOS_TOPIC: [z.string().optional(), 'the bundle identifier of the iOS app, which PUSH_URL needs'],
};

class SettingsError extends Error {}

/** Reads the environment. The error names every variable that is missing or wrong, and repeats no value. */
export function readSettings(environment) {
    const values = {};
    const broken = [];
    for (const [name, [rule]] of Object.entries(VARIABLES)) {
        const { success, data } = rule.safeParse(environment[name]?.trim() || undefined);
        values[name] = data;
        if (!success) {
            broken.push(name);
        }
    }
    if (values.PUSH_URL && !values.PUSH_IOS_TOPIC) {
        broken.push('PUSH_IOS_TOPIC');
    }
    if (broken.length > 0) {
        throw new SettingsError(broken.map((name) => `Set ${name} to ${VARIABLES[name][1]}`).join('\n'));
    }

    const [firstPort, lastPort] = values.RELAY_PORTS;
    return {
        databaseUrl: values.DATABASE_URL,
        publicUrl: values.PUBLIC_URL,
        isHttps: values.PUBLIC_URL.startsWith('https:'),
        host: values.HOST,
        port: values.PORT,
        trustedProxies: values.TRUST_PROXY,
        returnLinks: [APP_RETURN_LINK, ...values.RETURN_LINKS],
        browserOrigins: values.BROWSER_ORIGINS,
        relay: {
            firstPort,
            lastPort,
            host: values.RELAY_HOST ?? new URL(values.PUBLIC_URL).hostname.replace(/[[\]]/g, ''),
            bindAddress: values.RELAY_BIND,
            tunnelsPerPerson: values.RELAY_TUNNELS_PER_PERSON,
        },
        push: values.PUSH_URL ? { url: values.PUSH_URL, iosTopic: values.PUSH_IOS_TOPIC } : null,
    };
}

export function readSettingsOrExit() {
    try {
        return readSettings(process.env);
    } catch (error) {
        if (!(error instanceof SettingsError)) {
            throw error;
        }
        return refuseToStart(error.message);
    }
}
