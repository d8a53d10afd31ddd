import { useRef, useState } from 'react';
import { openTagFile } from '../files/openTagFile.js';
import { EncodingRefusal, FileRefusal } from '../reading/errors.js';
import { checkFileSize } from '../reading/limits.js';
import { readTagList } from '../reading/readTagList.js';

async function openPicked(picked, chosenEncoding) {
    checkFileSize(picked.size);
    return openTagFile(new Uint8Array(await picked.arrayBuffer()), { name: picked.name, chosenEncoding });
}

function refusalOf(picked, error) {
    const isExpected = error instanceof FileRefusal;
    return {
        picked,
        needsEncoding: error instanceof EncodingRefusal,
        refusal: isExpected ? error.message : `It could not be read (${error.message}). Choose it again.`,
    };
}

function readWith({ picked, file }, answers) {
    try {
        return { picked, file, answers, list: readTagList(file, answers) };
    } catch (error) {
        return refusalOf(picked, error);
    }
}

/** The file that a person `picked`, with the `list` that it gives for their `answers`, or its `refusal`. */
export default function useTagList() {
    const [state, setState] = useState({});
    const lastOpening = useRef(null);

    /** Resolves with the list, or with undefined if the file is refused or another was opened meanwhile. */
    async function open(picked, { encoding, answers = {} } = {}) {
        setState((before) => ({ ...before, isOpening: true }));
        const opening = openPicked(picked, encoding).then(
            (file) => readWith({ picked, file }, answers),
            (error) => refusalOf(picked, error),
        );
        lastOpening.current = opening;
        const opened = await opening;
        if (lastOpening.current !== opening) {
            return undefined;
        }
        setState(opened);
        return opened.list;
    }

    function answer(id, value) {
        // What was said of one sheet does not hold for another.
        setState(readWith(state, id === 'sheet' ? { sheet: value } : { ...state.answers, [id]: value }));
    }

    function chooseEncoding(encoding) {
        return open(state.picked, { encoding, answers: state.answers });
    }

    return { ...state, open, answer, chooseEncoding, forget: () => setState({}) };
}
