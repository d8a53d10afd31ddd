import { readSettings } from './settings.js';

const REQUIRED = { DATABASE_URL: 'postgres://db.test/lineside', PUBLIC_URL: 'https://lineside.test' };

test('every missing setting is named at once', () => {
    expect(() => readSettings({})).toThrow(/Set DATABASE_URL .*\nSet PUBLIC_URL /);
});

test.each([
    ['DATABASE_URL', 'mysql://db.test/lineside'],
    ['PUBLIC_URL', 'http://lineside.test'],
    ['PUBLIC_URL', 'https://lineside.test/plant'],
    ['PUBLIC_URL', 'lineside.test'],
    ['PORT', '80a'],
    ['TRUST_PROXY', 'true'],
    ['RETURN_LINKS', 'http://preview.test/signed-in'],
    ['BROWSER_ORIGINS', '*'],
    ['RELAY_PORTS', '7449-7400'],
    ['RELAY_PORTS', '7400'],
    ['RELAY_HOST', 'https://relay.test'],
    ['RELAY_TUNNELS_PER_PERSON', '0'],
    ['PUSH_URL', 'http://user:secret@push.test/api/push'],
])('%s=%s is refused by name', (name, value) => {
    expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(`Set ${name} to`);
});

test('a refusal does not repeat the value, which may hold a password', () => {
    expect(() => readSettings({ ...REQUIRED, DATABASE_URL: 'pg://me:hunter2@db.test' })).toThrow(/^(?!.*hunter2)/s);
});

test('a push forwarder needs the bundle identifier', () => {
    expect(() => readSettings({ ...REQUIRED, PUSH_URL: 'http://push.test/api/push' })).toThrow('Set PUSH_IOS_TOPIC');
});

test('by default it listens on loopback, returns only to the app and allows no other origin', () => {
    expect(readSettings(REQUIRED)).toMatchObject({
        host: '127.0.0.1',
        returnLinks: ['lineside://signed-in'],
        browserOrigins: [],
        push: null,
    });
});

test('spaces, a closing slash and an empty value change nothing', () => {
    const untidy = { ...REQUIRED, PUBLIC_URL: ' https://Lineside.test/\r', PUSH_URL: '', RELAY_PORTS: '7400 - 7449' };

    expect(readSettings(untidy)).toEqual(readSettings(REQUIRED));
});
