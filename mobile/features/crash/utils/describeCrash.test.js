import { linkError } from '@lineside/core/link/errors.js';
import { describeCrash } from './describeCrash';

function errorWith(message, ...frames) {
    return Object.assign(new Error(message), { stack: [`Error: ${message}`, ...frames].join('\n    ') });
}

test.each([
    ['Android', 'at poll (address at index.android.bundle:1:52114)', 'poll (index.android.bundle:1:52114)'],
    ['iOS', 'at poll (address at /var/containers/Lineside.app/main.jsbundle:1:52114)', 'poll (main.jsbundle:1:52114)'],
    ['Metro', 'at poll (http://10.0.0.7:8081/index.bundle//&platform=ios&dev=true:88:13)', 'poll (index.bundle:88:13)'],
])('a frame from %s keeps its function, script and place, and nothing else', (_source, frame, kept) => {
    expect(describeCrash(errorWith('85.5 from 10.0.0.5', frame))).toBe(`Error\n    at ${kept}`);
});

test('a line of the message does not pass for a frame', () => {
    const error = errorWith('No answer\n    at plc.example.com (pump.js:502:1)', 'at poll (main.jsbundle:1:2)');

    expect(describeCrash(error)).toBe('Error\n    at poll (main.jsbundle:1:2)');
});

test('one of our own errors gives its code, and not its details', () => {
    const report = describeCrash(linkError('writeNotHeld', { value: 85.5 }));

    expect(report).toMatch(/^LinesideError \(writeNotHeld\)/);
    expect(report).not.toContain('85.5');
});

test('a name or a code that could be anything is left out', () => {
    const error = Object.assign(errorWith('x'), { name: 'plc7', code: '10.0.0.5' });

    expect(describeCrash(error)).toBe('Error');
});

test('a cause is described in the same way', () => {
    const cause = Object.assign(errorWith('connect 10.0.0.5:502'), { code: 'ECONNREFUSED' });

    expect(describeCrash(Object.assign(errorWith('x'), { cause }))).toBe('Error\nCaused by: Error (ECONNREFUSED)');
});

test('an error that is its own cause comes to an end', () => {
    const error = errorWith('x');
    error.cause = error;

    expect(describeCrash(error).split('\n')).toHaveLength(4);
});

test('thrown text is not quoted', () => {
    expect(describeCrash('85.5 from 10.0.0.5')).toBe('A thrown string');
});
