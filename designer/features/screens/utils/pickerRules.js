import { bindingError } from '@lineside/core/project/binding.js';
import { ELEMENT_KINDS } from '@lineside/core/project/elementKinds.js';

/** The tag picker's props for each kind of element. */
export const PICKER_RULES = Object.fromEntries(
    Object.entries(ELEMENT_KINDS).map(([kind, { needsTag }]) => [
        kind,
        { isOptional: !needsTag, refusalOf: (tag) => bindingError(kind, tag) },
    ]),
);
