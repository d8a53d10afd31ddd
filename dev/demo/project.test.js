import { ELEMENT_KINDS } from '@lineside/core/project/elementKinds.js';
import { describeProblem } from '@lineside/core/project/problems.js';
import { readProjectFile } from '@lineside/core/project/projectFile.js';
import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { demoFileText, demoProject } from './project.js';

test.each(Object.keys(PROTOCOLS))('the demo file for %s can be installed', async (protocol) => {
    const text = await demoFileText(protocol, {}, nodePlatform.crypto);

    const { problems } = await readProjectFile(text, nodePlatform.crypto);

    expect(problems.map(describeProblem)).toEqual([]);
});

test('the demo shows every kind of element', () => {
    const kinds = demoProject().screens.flatMap(({ elements }) => elements.map(({ kind }) => kind));

    expect(new Set(kinds)).toEqual(new Set(Object.keys(ELEMENT_KINDS)));
});
