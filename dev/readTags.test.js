import { spawnSync } from 'node:child_process';
import { fixturePath } from '@lineside/test/tag-import/tagLists.js';

const MAP_OPTIONS = ['--addresses', 'numbers', '--factor', 'divides', '--area', 'inputRegister'];

/** As npm runs it for someone who stands in the fixtures' folder. */
function readTags(...args) {
    const env = { ...process.env, INIT_CWD: fixturePath('') };
    return spawnSync(process.execPath, ['dev/readTags.js', ...args], { env, encoding: 'utf8' });
}

test('it prints the tags and skipped rows of a file in the caller’s folder', () => {
    const { tags, skipped } = JSON.parse(readTags('tia.sdf').stdout);

    expect([tags.map(({ address }) => address), skipped.map(({ line }) => line)]).toEqual([
        ['E0.0', 'MW12', 'A4.1'],
        [4],
    ]);
});

test('a Modbus map with no answers fails, and names the options', () => {
    expect(readTags('meter-map.csv')).toMatchObject({
        status: 2,
        stdout: '',
        stderr: expect.stringMatching(/--addresses offsets.*--factor divides.*--area/s),
    });
});

test('options answer for a Modbus map', () => {
    const { tags } = JSON.parse(readTags('meter-map.csv', ...MAP_OPTIONS, '--unit-column', 'none').stdout);

    expect(tags[0]).toMatchObject({ address: '@99', area: 'inputRegister', scale: 0.1, unit: '' });
});

test('--type says what an unknown type is', () => {
    const { tags } = JSON.parse(readTags('meter-map.csv', ...MAP_OPTIONS, '--type', 'unit32=uint32').stdout);

    expect(tags).toContainEqual(expect.objectContaining({ name: 'Pulses', dataType: 'uint32' }));
});

test('a file in a code page fails, and names the encodings', () => {
    expect(readTags('code-page.csv')).toMatchObject({
        status: 2,
        stderr: expect.stringMatching(/line 1 is not UTF-8.*--encoding windows-1252/s),
    });
});

test('--encoding reads a code page', () => {
    const { tags } = JSON.parse(readTags('code-page.csv', '--encoding', 'windows-1252').stdout);

    expect(tags).toMatchObject([{ name: 'Rezept', length: 20 }]);
});

test('a misspelt answer fails, and lists the choices', () => {
    expect(readTags('meter-map.csv', '--addresses', 'ofsets')).toMatchObject({
        status: 1,
        stderr: expect.stringMatching(/references, offsets, numbers/),
    });
});

test('a missing file fails, with its name', () => {
    expect(readTags('lost.csv')).toMatchObject({
        status: 1,
        stderr: expect.stringMatching(/lost\.csv cannot be read/),
    });
});
