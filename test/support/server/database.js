import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

const ADMIN_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/postgres';

export async function queryDatabase(connectionString, sql, values) {
    const client = new pg.Client({ connectionString });
    await client.connect();
    try {
        return (await client.query(sql, values)).rows;
    } finally {
        await client.end();
    }
}

export async function createDatabase() {
    const name = `lineside_test_${randomBytes(8).toString('hex')}`;
    try {
        await queryDatabase(ADMIN_URL, `CREATE DATABASE ${name}`);
    } catch (cause) {
        throw new Error('Set DATABASE_URL to a running PostgreSQL, as a user who may create databases.', { cause });
    }
    const url = new URL(ADMIN_URL);
    url.pathname = name;
    return { url: url.href, drop: () => queryDatabase(ADMIN_URL, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** Stands between one server and PostgreSQL, so that a test can take the database away from that server alone. */
export async function startDatabaseProxy(databaseUrl) {
    const url = new URL(databaseUrl);
    const target = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
    const clients = new Set();
    let isCut = false;

    const listener = net.createServer({ noDelay: true }, (client) => {
        if (isCut) {
            client.destroy();
            return;
        }
        const database = net.connect(target);
        const hangUp = () => {
            clients.delete(client);
            client.destroy();
            database.destroy();
        };
        clients.add(client);
        [client, database].forEach((socket) => socket.on('error', hangUp).on('close', hangUp));
        client.pipe(database).pipe(client);
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    url.host = `127.0.0.1:${listener.address().port}`;

    return {
        url: url.href,
        cut() {
            isCut = true;
            clients.forEach((client) => client.destroy());
        },
        mend() {
            isCut = false;
        },
        stop: () => new Promise((resolve) => listener.close(resolve)),
    };
}
