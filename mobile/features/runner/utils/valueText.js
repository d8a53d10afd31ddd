import { stateText } from '../elements/elementState';
import { exactText } from './numberEntry';

const TWO_STATE_KINDS = ['switch', 'pushButton', 'lamp'];

/** A value in full, as a sheet states it. `wording` is `{ element, tag, t, locale }`. */
export function valueText(wording, value) {
    if (value === null) {
        return '–';
    }
    if (TWO_STATE_KINDS.includes(wording.element.kind)) {
        return stateText(wording, value);
    }
    return typeof value === 'string' ? value : exactText(wording, value);
}
