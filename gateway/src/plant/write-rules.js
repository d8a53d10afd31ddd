import { ELEMENT_KINDS } from '@lineside/core/project/elementKinds.js';
import { rangeError, rawError, rawOfValue, valueOfRaw } from '@lineside/core/project/scaling.js';
import { remoteError } from '@lineside/core/remote/errors.js';

function isRawOf(tag, value, raw) {
    try {
        return rawOfValue(tag, value) === raw;
    } catch {
        // An input's range may be open, or wider than the tag's type.
        return false;
    }
}

function canWrite(element, tag, raw) {
    if (element.kind === 'numericInput') {
        // Rounding to a raw value can carry an end of the range just past it.
        const isAnEnd = isRawOf(tag, element.min, raw) || isRawOf(tag, element.max, raw);
        return isAnEnd || rangeError(element, valueOfRaw(tag, raw)) === null;
    }
    return element.kind === 'switch' && (isRawOf(tag, element.onValue, raw) || isRawOf(tag, element.offValue, raw));
}

/** The gateway trusts no phone: it takes only a write that some element of its own project could make. */
export class WriteRules {
    #tags;
    #controls;

    constructor(project) {
        this.#tags = new Map(project.tags.map((tag) => [tag.id, tag]));
        this.#controls = project.screens
            .flatMap((screen) => screen.elements)
            .filter((element) => ELEMENT_KINDS[element.kind].writes);
    }

    tagOf(tagId) {
        return this.#tags.get(tagId);
    }

    buttonOf(buttonId) {
        return buttonId && this.#controls.find(({ id, kind }) => id === buttonId && kind === 'pushButton');
    }

    /** Why a `write` message is refused, or null. A button's "on" is taken only as a press, which owes a release. */
    refusalOf({ tagId, raw, buttonId }) {
        const tag = this.tagOf(tagId);
        if (buttonId) {
            const button = this.buttonOf(buttonId);
            const isItsPress = button?.tagId === tagId && isRawOf(tag, button.onValue, raw);
            return isItsPress ? null : remoteError('writeNotInProject');
        }
        const controls = this.#controls.filter((control) => control.tagId === tagId);
        if (controls.some((control) => canWrite(control, tag, raw))) {
            return rawError(tag, raw);
        }
        const input = controls.find((control) => control.kind === 'numericInput');
        return input ? rangeError(input, valueOfRaw(tag, raw)) : remoteError('writeNotInProject');
    }
}
