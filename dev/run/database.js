import pg from 'pg';
import { DevError } from './DevError.js';

const CONNECT_TIMEOUT_MS = 5000;
// Every PostgreSQL has this one, for tools that must connect before their own exists.
const MAINTENANCE_DATABASE = 'postgres';
const EXAMPLE_URL = 'postgres://USER:PASSWORD@127.0.0.1:5432/postgres';
// The server creates a schema for its queue.
const TRY_RIGHTS = 'BEGIN; CREATE SCHEMA trial; ROLLBACK';

// PostgreSQL manual, appendix A.
const NO_SUCH_DATABASE = '3D000';
const NO_PRIVILEGE = '42501';
const LOGIN_REFUSED = ['28000', '28P01'];

function urlOf(postgresUrl, name) {
    if (!/^postgres(ql)?:\/\//.test(postgresUrl) || !URL.canParse(postgresUrl)) {
        throw new DevError(`DATABASE_URL is not an address of PostgreSQL.\nSet it to one such as ${EXAMPLE_URL}`);
    }
    const url = new URL(postgresUrl);
    url.pathname = name;
    return url.href;
}

function explain({ code, message }, { host, port, user }, name) {
    if (code === NO_PRIVILEGE) {
        return [
            `The PostgreSQL user "${user}" lacks a right: ${message}.`,
            `Set DATABASE_URL to a user who has it, or have the database made for this one: createdb --owner ${user} ${name}`,
        ];
    }
    // With no password to give, the client gives up by itself, and its error has no code.
    if (LOGIN_REFUSED.includes(code) || message.includes('password')) {
        return [
            `PostgreSQL at ${host}:${port} refused the user "${user}", or wants another password.`,
            `Set DATABASE_URL to a login that it takes, such as ${EXAMPLE_URL}`,
        ];
    }
    return [
        `PostgreSQL cannot be used at ${host}:${port}: ${message || code}.`,
        `Start it, or set DATABASE_URL to where it runs, such as ${EXAMPLE_URL}`,
    ];
}

async function run({ postgresUrl, name }, { inDatabase, sql }) {
    const connectionString = urlOf(postgresUrl, inDatabase);
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
    try {
        await client.connect();
        await client.query(sql);
    } catch (cause) {
        throw new DevError(explain(cause, client, name).join('\n'), { cause });
    } finally {
        await client.end();
    }
}

/**
 * Gives the address of the database `name` on the PostgreSQL at `postgresUrl`, and creates it if need be. The database
 * that `postgresUrl` itself names is left alone, so test logins never land in one that matters.
 */
export async function ensureDatabase(database) {
    try {
        await run(database, { inDatabase: database.name, sql: TRY_RIGHTS });
    } catch (error) {
        if (error.cause?.code !== NO_SUCH_DATABASE) {
            throw error;
        }
        await run(database, { inDatabase: MAINTENANCE_DATABASE, sql: `CREATE DATABASE ${database.name}` });
    }
    return urlOf(database.postgresUrl, database.name);
}

export function dropDatabase(database) {
    const sql = `DROP DATABASE IF EXISTS ${database.name} WITH (FORCE)`;
    return run(database, { inDatabase: MAINTENANCE_DATABASE, sql });
}
