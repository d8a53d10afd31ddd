import { readOnlyError } from '@lineside/core/project/binding.js';
import { isInteger, isNumeric } from '@lineside/core/project/dataTypes.js';
import { KINDS } from '../../../constants/kinds';

const MOST_DECIMALS = 3;
const FULL_WIDTH = 350;
// About as many characters as half a phone's width shows.
const LONGEST_SHORT_NAME = 18;

function kindFor(tag) {
    const isWritable = readOnlyError(tag) === null;
    if (tag.dataType === 'string') {
        return 'label';
    }
    if (tag.dataType === 'bool') {
        return isWritable ? 'switch' : 'lamp';
    }
    if (isWritable) {
        return 'numericInput';
    }
    return tag.unit === '%' ? 'barGauge' : 'numericDisplay';
}

/** As many decimals as show one step of a scaled integer, and one for a float. */
export function formatFor(tag) {
    if (!isNumeric(tag.dataType)) {
        return '';
    }
    const decimals = isInteger(tag.dataType) ? Math.ceil(-Math.log10(Math.abs(tag.scale))) : 1;
    return decimals > MOST_DECIMALS ? '' : (0).toFixed(Math.max(0, decimals));
}

export function newElement(kind) {
    const { w, h } = KINDS[kind];
    return { id: crypto.randomUUID(), kind, x: 0, y: 0, w, h, label: kind === 'label' ? 'Heading' : '' };
}

/** The element that suits a tag, bound to it. Long names tend to differ only at the end, so they get the room. */
export function elementFor(tag) {
    const kind = kindFor(tag);
    const element = { ...newElement(kind), label: '', tagId: tag.id, format: formatFor(tag) };
    if (kind === 'label') {
        return { ...element, w: FULL_WIDTH, h: 60 };
    }
    return tag.name.length > LONGEST_SHORT_NAME ? { ...element, w: FULL_WIDTH } : element;
}
