const TIME = { hour: '2-digit', minute: '2-digit', second: '2-digit' };
const DATE = { year: 'numeric', month: 'short', day: 'numeric' };
const STYLES = { time: TIME, date: DATE, dateTime: { ...DATE, ...TIME } };

// A formatter is too slow to make for each row of a list. It keeps the time zone that it was made in.
const formatters = new Map();

/** Writes epoch milliseconds in the phone's time zone. `style` is 'time', 'date' or 'dateTime'. */
export function dateText(epochMs, style, locale) {
    const key = [locale, style, new Date().getTimezoneOffset()].join();
    if (!formatters.has(key)) {
        formatters.set(key, new Intl.DateTimeFormat(locale, STYLES[style]));
    }
    return formatters.get(key).format(epochMs);
}
