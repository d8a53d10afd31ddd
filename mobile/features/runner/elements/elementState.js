import { formatNumber } from '@lineside/core/project/formatting.js';
import { rawOfValue, valueOfRaw } from '@lineside/core/project/scaling.js';

const AGE_UNITS = [
    ['days', 24 * 60 * 60 * 1000],
    ['hours', 60 * 60 * 1000],
    ['minutes', 60 * 1000],
    ['seconds', 1000],
];

export function nameOf(element, tag) {
    return element.label || tag?.name || '';
}

/** `good`, `stale`, `bad`, or `unread` for a tag that has never had a value. */
export function qualityOf(tagValue) {
    if (tagValue?.quality === 'bad') {
        return 'bad';
    }
    return (tagValue?.value ?? null) === null ? 'unread' : tagValue.quality;
}

function holds(tag, value, stateValue) {
    try {
        return valueOfRaw(tag, rawOfValue(tag, stateValue)) === value;
    } catch {
        // While a screen is being designed, its state value may not fit the tag yet.
        return false;
    }
}

/** True at the element's `onValue`, false at its `offValue`, and null at any other value or none. */
export function isOnAt(element, tag, value) {
    if (holds(tag, value, element.onValue)) {
        return true;
    }
    return holds(tag, value, element.offValue) ? false : null;
}

/** "On" or "Off", or else the value itself, which is neither. */
export function stateText({ element, tag, t, locale }, value) {
    const isOn = isOnAt(element, tag, value);
    if (isOn === null) {
        return t('state.neither', { value: formatNumber(Number(value), '', locale) });
    }
    return t(isOn ? 'state.on' : 'state.off');
}

/** A span of time in its largest whole unit: "12 s", "3 min". */
export function durationText(durationMs, t) {
    const [unit, unitMs] = AGE_UNITS.find(([, lengthMs]) => durationMs >= lengthMs) ?? AGE_UNITS.at(-1);
    return t(`duration.${unit}`, { amount: Math.max(0, Math.floor(durationMs / unitMs)) });
}

/**
 * What an element says about itself besides its value, or null. `text` is for where there is room, `brief` stands
 * beside the icon where there is not, and `spoken` is for a screen reader.
 */
export function noteOf({ quality, ageMs, isPending, isReadOnly, isCritical, t }) {
    const worded = (kind) => ({ kind, text: t(`note.${kind}`), brief: '', spoken: t(`note.${kind}`) });
    const iconOnly = (kind) => ({ ...worded(kind), text: '' });
    if (isPending) {
        return worded('pending');
    }
    if (quality === 'stale') {
        const age = durationText(ageMs, t);
        return { kind: 'stale', text: t('note.age', { age }), brief: age, spoken: t('note.stale', { age }) };
    }
    if (quality !== 'good') {
        return worded(quality);
    }
    if (isReadOnly) {
        return iconOnly('readOnly');
    }
    return isCritical ? iconOnly('critical') : null;
}
