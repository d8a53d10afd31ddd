import { readSettings } from './settings.js';

test('with nothing set, phones may connect on every address', () => {
    expect(readSettings({})).toMatchObject({ phoneBind: 'all', phonePort: 7500, managerPort: 7501, pollMs: 500 });
});

test('an empty variable counts as not set, and spaces around a value do not matter', () => {
    expect(readSettings({ PHONE_PORT: '', PHONE_BIND: 'none ' })).toMatchObject({ phonePort: 7500, phoneBind: 'none' });
});

test.each([
    ['POLL_MS', '50'],
    ['POLL_MS', 'fast'],
    ['PHONE_PORT', '70000'],
    ['MANAGER_PORT', '75.5'],
    ['PHONE_BIND', 'plant-pc'],
])('%s=%s stops the start with its name', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name} must be`);
});
