import { bindingError } from '@lineside/core/project/binding.js';
import { ELEMENT_KINDS } from '@lineside/core/project/elementKinds.js';
import { KINDS } from '../../../constants/kinds';

const SHARE_OF_RANGE = 0.5;
const TREND_SAMPLES = 31;
const TREND_STEP_MS = 2000;

/** A number that looks at home in an element's range. */
export function sampleNumberOf(element, share = SHARE_OF_RANGE) {
    const min = element.min ?? Math.min(0, element.max ?? 0);
    const max = element.max ?? min + 100;
    return min + (max - min) * share;
}

/** The tag to draw an element with. One that has none yet, or one that it cannot show, gets a stand-in. */
export function drawableTag(element, tag) {
    if (tag && bindingError(element.kind, tag)?.code !== 'tagTypeUnsuited') {
        return tag;
    }
    const standIn = { name: KINDS[element.kind].name, dataType: 'float64', scale: 1, offset: 0, unit: '' };
    return ELEMENT_KINDS[element.kind].needsTag ? standIn : undefined;
}

function waveOf(element) {
    return Array.from({ length: TREND_SAMPLES }, (_, step) => {
        const stepsAgo = TREND_SAMPLES - 1 - step;
        return {
            t: step * TREND_STEP_MS,
            value: sampleNumberOf(element, SHARE_OF_RANGE - 0.2 * Math.sin(stepsAgo / 4)),
        };
    });
}

/** The props that make an element look alive on the canvas. */
export function sampleOf(element, boundTag) {
    const tag = drawableTag(element, boundTag);
    const stateValue = element.kind === 'pushButton' ? element.offValue : element.onValue;
    const number = KINDS[element.kind].fields.includes('onValue') ? stateValue : sampleNumberOf(element);
    const value = { string: 'Text', bool: number === 1 }[tag?.dataType] ?? number;
    return {
        tag,
        tagValue: { value, quality: 'good', timestamp: 0 },
        samples: element.kind === 'trend' ? waveOf(element) : undefined,
    };
}
