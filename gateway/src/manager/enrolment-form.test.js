import { readEnrolmentForm } from './enrolment-form.js';

const code = '7KQ2-9XMD-4TWB';

test.each([
    [' lineside.example.com ', 'https://lineside.example.com'],
    ['https://lineside.example.com/gateways/12', 'https://lineside.example.com'],
    ['http://localhost:8080/', 'http://localhost:8080'],
])('the address %j stands for %s', (typed, serverUrl) => {
    expect(readEnrolmentForm({ serverUrl: typed, code }).request).toEqual({ serverUrl, code });
});

test.each(['', 'http://lineside.example.com', 'ftp://localhost', 'two words'])(
    'the address %j is refused',
    (serverUrl) => {
        expect(readEnrolmentForm({ serverUrl, code })).toMatchObject({
            request: null,
            errors: { serverUrl: expect.stringContaining('https') },
        });
    },
);

test('a code may be typed in lower case with spaces', () => {
    expect(readEnrolmentForm({ serverUrl: 'example.com', code: '7kq2 9xmd 4twb' }).request.code).toBe(code);
});
