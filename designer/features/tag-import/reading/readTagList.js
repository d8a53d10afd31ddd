import { WESTERN_CODE_PAGE } from '../files/encodings.js';
import { kepwareCsv } from '../formats/kepware/kepwareCsv.js';
import { linesideCsv } from '../formats/lineside/linesideCsv.js';
import { l5x } from '../formats/logix/l5x.js';
import { studioCsv } from '../formats/logix/studioCsv.js';
import { modbusMap } from '../formats/modbus/modbusMap.js';
import { tiaHmiTags } from '../formats/siemens/tiaHmiTags.js';
import { tiaPlcTags, tiaSdf } from '../formats/siemens/tiaPlcTags.js';
import { FileRefusal } from './errors.js';
import { Reading } from './Reading.js';

// A format has a `title`. Its `find(sheet)` gives what `read(found, reading, sheet)` needs, or null if the sheet is of
// another kind. The loosest come last.
const SHEET_FORMATS = [studioCsv, kepwareCsv, tiaHmiTags, tiaPlcTags, linesideCsv, tiaSdf, modbusMap];

const NOT_A_LIST =
    'No tag list was found in this file. It needs a row for each tag, with a name, an address and a type, parted by commas, semicolons or tabs.';

function recognise(sheet) {
    for (const format of SHEET_FORMATS) {
        const found = format.find(sheet);
        if (found) {
            return { sheet, format, found };
        }
    }
    return null;
}

function chooseSheet(candidates, reading) {
    if (candidates.length === 1) {
        return candidates[0];
    }
    const titled = candidates.filter(({ format, found }) => format !== modbusMap || found.header);
    const options = candidates.map(({ sheet }) => ({ value: sheet.name, label: sheet.name }));
    const name = reading.ask(
        { id: 'sheet', label: 'Sheet', options },
        titled.length === 1 ? titled[0].sheet.name : undefined,
    );
    return candidates.find(({ sheet }) => sheet.name === name);
}

/** Returns the file's format, or undefined while its sheet is not chosen. */
function readFile(file, reading) {
    if (file.xml) {
        l5x.read(file.xml, reading);
        return l5x;
    }
    const candidates = file.sheets.map(recognise).filter(Boolean);
    if (candidates.length === 0) {
        throw new FileRefusal(file.sheets.length === 0 ? 'The file is empty. Export it again.' : NOT_A_LIST);
    }
    const chosen = chooseSheet(candidates, reading);
    chosen?.format.read(chosen.found, reading, chosen.sheet);
    return chosen?.format;
}

/** Text that would read otherwise in another code page, for a person to check. ° is the same in all. */
function codePageSample({ entries, skipped }) {
    const texts = [
        ...entries.flatMap(({ tag }) => [tag.name, tag.address, tag.unit]),
        ...skipped.map(({ name }) => name),
    ];
    return texts.find((text) => /[^\s -~°]/.test(text));
}

/**
 * Reads what `openTagFile` opened. `answers` has a value for each question's id, and the map `types` for unknown types.
 * While `isWaiting`, one of the `questions` is open and there are no rows.
 * An entry is `{ key, line, source, stated, tag }`.
 */
export function readTagList(file, answers = {}) {
    const reading = new Reading(answers);
    const format = readFile(file, reading);
    const { isWaiting, questions, sources, entries, skipped } = reading;
    if (!isWaiting && entries.length + skipped.length === 0) {
        throw new FileRefusal('The file lists no tags. Export it again, with the tags included.');
    }
    return {
        format,
        isWaiting,
        questions,
        unknownTypes: [...reading.unknownTypes],
        sources,
        entries,
        skipped,
        textToCheck: file.encoding === WESTERN_CODE_PAGE ? codePageSample(reading) : undefined,
    };
}
