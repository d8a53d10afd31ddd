import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { openTagFile } from '@lineside/designer/features/tag-import/files/openTagFile.js';
import { readTagList } from '@lineside/designer/features/tag-import/reading/readTagList.js';
import writeExcelFile from 'write-excel-file/node';

export function fixturePath(name) {
    return fileURLToPath(new URL(`../../designer/features/tag-import/fixtures/${name}`, import.meta.url));
}

export function fixture(name) {
    return readFileSync(fixturePath(name));
}

/** The bytes of a workbook, from each sheet's rows by its name. */
export function workbookOf(sheets) {
    return writeExcelFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}

/** Reads text or bytes. Adds the list's `tags`, a `tag` and a skipped row's `reason` by name, and the `open` questions. */
export async function read(content, answers, chosenEncoding) {
    const file = await openTagFile(new Uint8Array(Buffer.from(content)), { name: 'tags', chosenEncoding });
    const list = readTagList(file, answers);
    const tags = list.entries.map(({ tag }) => tag);
    return {
        ...list,
        tags,
        tag: Object.fromEntries(tags.map((tag) => [tag.name, tag])),
        reason: Object.fromEntries(list.skipped.map(({ name, reason }) => [name, reason])),
        open: list.questions.filter(({ isOpen }) => isOpen).map(({ id }) => id),
    };
}
