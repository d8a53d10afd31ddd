import { MAX_FILE_BYTES, readProjectFile } from '@lineside/core/project/projectFile.js';
import { createWebCrypto } from '@lineside/core/webCrypto.js';
import { projectData, projectFileText } from '@lineside/test/support/buildProject.js';
import { problemsOf } from '../../problems/utils/problemsOf';
import { REPAIRS } from './draftOf';
import { finishedFileOf, readDraft, unfinishedFileOf } from './projectFiles';

function open(text) {
    return readDraft({ size: text.length, text: async () => text });
}

async function openProject(parts) {
    return open(await projectFileText(parts));
}

describe('opening', () => {
    test('an intact file needs no remark', async () => {
        expect(await openProject()).toMatchObject({ wasChanged: false, repairs: [] });
    });

    test('a file that was edited by hand opens, and is known to be changed', async () => {
        const text = (await projectFileText()).replace('40001', '40002');

        expect(await open(text)).toMatchObject({ wasChanged: true, project: { tags: [{ address: '40002' }] } });
    });

    test('screens come in their order', async () => {
        const { project } = await openProject({
            screens: [
                { name: 'Last', order: 5 },
                { name: 'First', order: 2 },
            ],
        });

        expect(project.screens.map(({ name }) => name)).toEqual(['First', 'Last']);
    });

    test('of two tags with one id, the first keeps it', async () => {
        const { project, repairs } = await openProject({
            tags: [
                { name: 'A', address: '40001' },
                { id: 'A', name: 'B', address: '40002' },
            ],
        });

        expect(project.tags.map(({ id }) => id === 'A')).toEqual([true, false]);
        expect(repairs).toEqual([REPAIRS.id]);
    });

    test('an unreadable scale becomes a problem, not the default', async () => {
        const { project } = await openProject({ tags: [{ name: 'Level', address: '40001', scale: [0.1] }] });

        expect(problemsOf(project)).toMatchObject([{ id: 'Level', field: 'scale' }]);
    });

    test.each([
        ['an empty file', '', /not a Lineside project/],
        ['a tag list', 'Name;Address\nLevel;40001', /not a Lineside project/],
        ['a cut file', '{"format": 1, "name": "Sk', /incomplete/],
        ['a format that is text', '{"format": "1"}', /needs "format": 1/],
        ['a newer format', '{"format": 2}', /newer version/],
        ['too many screens', JSON.stringify({ format: 1, screens: Array(201).fill({}) }), /screens: .* at most 200/],
    ])('%s is refused with the reason', async (_name, text, reason) => {
        await expect(open(text)).rejects.toThrow(reason);
    });

    test('an oversized file is refused unread', async () => {
        const file = { size: MAX_FILE_BYTES + 1, text: jest.fn() };

        await expect(readDraft(file)).rejects.toThrow(/larger than 10 MB/);
        expect(file.text).not.toHaveBeenCalled();
    });
});

describe('saving', () => {
    test('the app reads a finished file, with its screens in the designer’s order', async () => {
        const { project } = await openProject({ screens: [{ name: 'A' }, { name: 'B' }] });

        const file = await finishedFileOf({ ...project, screens: project.screens.toReversed() });

        const installed = await readProjectFile(file.text, createWebCrypto(crypto));
        expect(installed.project.screens).toMatchObject([
            { name: 'B', order: 0 },
            { name: 'A', order: 1 },
        ]);
    });

    test('a project with a problem makes no finished file', async () => {
        await expect(finishedFileOf(projectData({ device: { host: '' } }))).rejects.toThrow(/host/);
    });

    test('an unfinished copy opens again as it was typed', async () => {
        const file = await unfinishedFileOf(projectData({ tags: [{ name: 'Level', address: '4', scale: '1,500' }] }));

        expect((await open(file.text)).project.tags).toMatchObject([{ address: '4', scale: '1,500' }]);
    });

    test('a password that an opened file held is not saved', async () => {
        const options = { password: 'secret', endpointUrl: 'opc.tcp://admin:secret@plc:4840/UA' };
        const { project } = await openProject({ device: { protocol: 'opcua', password: 'secret', options } });

        const { text } = await unfinishedFileOf(project);

        expect(text).not.toContain('secret');
        expect(text).toContain('opc.tcp://plc:4840/UA');
    });

    test('a project too large to open again is not saved', async () => {
        const tags = Array.from({ length: 11000 }, (_, index) => ({
            name: `T${index}`,
            address: `ns=2;s=${'x'.repeat(990)}`,
        }));

        await expect(unfinishedFileOf(projectData({ device: { protocol: 'opcua' }, tags }))).rejects.toThrow(
            /larger than 10 MB/,
        );
    });
});
