import { readServerAddress } from './serverAddress';

test.each([
    [' Plant.Lineside.test ', 'https://plant.lineside.test'],
    ['plant.lineside.test:8443', 'https://plant.lineside.test:8443'],
    ['https://plant.lineside.test/invitations/abc?x=1', 'https://plant.lineside.test'],
    ['http://localhost:8080/', 'http://localhost:8080'],
    ['http://127.0.0.1:8080', 'http://127.0.0.1:8080'],
    ['http://[::1]:8080', 'http://[::1]:8080'],
])('"%s" names the server %s', (typed, serverUrl) => {
    expect(readServerAddress(typed)).toEqual({ serverUrl });
});

test.each([
    ['  ', 'missing'],
    ['my plant', 'invalid'],
    ['operator@lineside.test', 'invalid'],
    ['https://', 'invalid'],
    ['http://plant.lineside.test', 'notEncrypted'],
    ['http://localhost.lineside.test', 'notEncrypted'],
])('"%s" is refused as %s', (typed, problem) => {
    expect(readServerAddress(typed)).toEqual({ problem });
});
