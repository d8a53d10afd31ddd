import { createHash, webcrypto } from 'node:crypto';
import { buildProject, projectFileText } from '@lineside/test/support/buildProject.js';
import { createWebCrypto } from '../webCrypto.js';
import { directProblems, projectThrough } from './directProject.js';
import { describeProblem, pathText } from './problems.js';
import { checksumOf, MAX_FILE_BYTES, readProjectFile } from './projectFile.js';

const crypto = createWebCrypto(webcrypto);
const SPEED = { name: 'Speed', address: '40001', writable: true };

async function problemsIn(text) {
    const { problems } = await readProjectFile(text, crypto);
    return problems.map(({ path, error }) => `${pathText(path)} ${error.code}`.trim());
}

function withElement(element) {
    return { tags: [SPEED], elements: [{ tagId: 'Speed', ...element }] };
}

test('the checksum is the SHA-256 of the canonical form without the checksum', async () => {
    const expected = createHash('sha256').update('{"a":"°C","b":[1,0.1]}').digest('hex');

    expect(await checksumOf({ b: [1.0, 1e-1], checksum: 'old', a: '°C' }, crypto)).toBe(expected);
});

test.each([
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['Windows line ends', (text) => text.replaceAll('\n', '\r\n')],
    ['another key order', (text) => JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()))],
])('a file with %s is the same project', async (_how, resave) => {
    const text = await projectFileText();

    const { project } = await readProjectFile(resave(text), crypto);

    expect(project).toEqual({ ...buildProject(), checksum: JSON.parse(text).checksum });
});

test('an optional field may be null', async () => {
    const parts = withElement({ kind: 'numericInput', min: null, max: null, targetScreenId: null });

    expect(await problemsIn(await projectFileText(parts))).toEqual([]);
});

test('a file changed after it was saved is refused', async () => {
    const text = await projectFileText();

    expect(await problemsIn(text.replace('40001', '40002'))).toEqual(['checksum checksumMismatch']);
});

test.each([
    ['empty', '', 'fileNotJson'],
    ['other JSON', '[1, 2]', 'fileNotJson'],
    ['cut short', '{ "format": 1, "na', 'fileCutOrEdited'],
    ['of a newer format', '{ "format": 2 }', 'format newerFormat'],
    ['too large', ' '.repeat(MAX_FILE_BYTES + 1), 'fileTooLarge'],
    ['over the tag limit', JSON.stringify({ format: 1, tags: Array(20001).fill(0) }), 'tags listTooLong'],
    ['endlessly nested', `{"format":1,"x":${'['.repeat(50000)}${']'.repeat(50000)}}`, 'checksum checksumMismatch'],
])('a file that is %s is refused', async (_what, text, problem) => {
    expect(await problemsIn(text)).toEqual([problem]);
});

test.each([
    ['tags[0].scale scaleZero', { tags: [{ ...SPEED, scale: 0 }] }],
    ['tags[0].scale fieldNotNumber', { tags: [{ ...SPEED, scale: '0.1' }] }],
    ['tags[0].dataType fieldNotOneOf', { tags: [{ ...SPEED, dataType: 'word' }] }],
    ['tags[0].deviceId deviceMissing', { tags: [{ ...SPEED, deviceId: 'gone' }] }],
    ['tags[1].id idRepeated', { tags: [SPEED, SPEED] }],
    ['devices[0].port numberTooLarge', { device: { port: 70000 } }],
    ['devices[0].protocol fieldNotOneOf', { device: { protocol: 'profinet' } }],
    ['name fieldMissing', { name: undefined }],
    ['startScreenId screenMissing', { startScreenId: 'gone' }],
    ['screens[0].elements listTooLong', { elements: Array(501).fill({ kind: 'label' }) }],
    ['screens[0].elements[0].tagId tagMissing', withElement({ kind: 'lamp', tagId: 'gone' })],
    ['screens[0].elements[0].min minAboveMax', withElement({ kind: 'numericInput', min: 5, max: 1 })],
    ['screens[0].elements[0].onValue doesNotFit', withElement({ kind: 'switch', onValue: 70000 })],
    ['screens[0].elements[0].offValue onEqualsOff', withElement({ kind: 'switch', onValue: 0 })],
    ['screens[0].elements[0].action criticalHold', withElement({ kind: 'pushButton', action: 'hold', critical: true })],
    ['screens[0].elements[0].targetScreenId screenMissing', { elements: [{ kind: 'navigationButton' }] }],
    ['screens[0].elements[0].tagId tagReadOnly', { elements: [{ kind: 'switch', tagId: 'Temperature' }] }],
    ['alarms[0].threshold fieldMissing', { alarms: [{ tagId: 'Temperature', condition: 'gt', text: 'Hot' }] }],
])('a project is refused for %s', async (problem, parts) => {
    expect(await problemsIn(await projectFileText(parts))).toEqual([problem]);
});

test('an address of another protocol is refused at its tag', async () => {
    const parts = { tags: [{ ...SPEED, address: 'DB1.DBW2', area: 'holdingRegister' }] };

    expect(await problemsIn(await projectFileText(parts))).toEqual([expect.stringMatching(/^tags\[0]\.address /)]);
});

test('a problem names its place and its cause', async () => {
    const tags = [{ name: 'Door', address: '10001', writable: true }];
    const text = await projectFileText({ tags, elements: [{ kind: 'switch', label: 'Open', tagId: 'Door' }] });

    const { problems } = await readProjectFile(text, crypto);

    expect(describeProblem(problems[0])).toBe(
        'screens[0].elements[0].tagId (screen “Overview”, element “Open”): ' +
            'Door is read-only: discrete inputs and input registers cannot be written.',
    );
});

test('a direct connection refuses a project with several devices', () => {
    const project = buildProject({ devices: [{ id: 'one' }, { id: 'two' }] });

    expect(directProblems(project, 'modbus')).toMatchObject([{ error: { code: 'severalDevices' } }]);
});

test('a direct connection refuses a project for another protocol', () => {
    expect(directProblems(buildProject(), 's7')).toMatchObject([{ error: { code: 'protocolDiffers' } }]);
});

test('a direct connection supplies the way in, and the file the other options', () => {
    const project = buildProject({ device: { options: { unitId: 1, wordOrder: 'CDAB' } } });

    const { devices } = projectThrough({ host: 'plc.example', port: 1502, options: { unitId: 7 } }, project);

    expect(devices).toMatchObject([{ host: 'plc.example', port: 1502, options: { unitId: 7, wordOrder: 'CDAB' } }]);
});
