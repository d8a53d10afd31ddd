export const CONDITION_WORDS = { gt: 'is above', lt: 'is below', eq: 'equals', true: 'is on' };
export const SEVERITY_WORDS = { info: 'Information', warning: 'Warning', critical: 'Critical' };
export const SEVERITY_TONES = { info: 'info', warning: 'warning', critical: 'error' };

/** "is above 80 °C". */
export function conditionText({ condition, threshold = '?' }, tag) {
    const words = CONDITION_WORDS[condition];
    return condition === 'true' ? words : `${words} ${threshold} ${tag?.unit ?? ''}`.trim();
}
