import { NO_CONNECTION } from '@lineside/core/alarms/alarmEvents.js';
import { formatNumber } from '@lineside/core/project/formatting.js';

// A project's texts are shown as its author wrote them. "No connection" is Lineside's own, and is translated.

export function isAboutDevice(event) {
    return event.condition === NO_CONNECTION;
}

export function alarmText(event, t) {
    return isAboutDevice(event) ? t('alarms:noConnection.text', { name: event.tagName }) : event.text;
}

export function alarmAdvice(event, t) {
    return isAboutDevice(event) ? t('alarms:noConnection.advice') : event.advice;
}

/** A value of the event's tag, with its unit. */
export function amountText(value, { unit }, locale) {
    return `${formatNumber(Number(value), '', locale)} ${unit}`.trim();
}
