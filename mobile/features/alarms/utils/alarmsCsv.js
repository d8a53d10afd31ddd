import { formatNumber } from '@lineside/core/project/formatting.js';
import Papa from 'papaparse';
import { alarmText } from './alarmWords';

const MINUTE_MS = 60000;

// A spreadsheet would run text that starts like this. A negative number is no formula, and must stay a number.
const FORMULA_START = /^(?!-\d+([.,]\d+)?$)(\s*[=+\-@]|[\t\r])/;

/** Local time as 2027-01-31 14:05:09, which Excel takes for a date in every region. */
export function spreadsheetTime(epochMs) {
    if (epochMs === null) {
        return '';
    }
    const shifted = new Date(epochMs - new Date(epochMs).getTimezoneOffset() * MINUTE_MS);
    return shifted.toISOString().slice(0, 19).replace('T', ' ');
}

/** Excel splits at semicolons wherever the comma is the decimal mark, and in Switzerland too. */
function delimiterFor(locale) {
    return locale.startsWith('de') || formatNumber(0.5, '', locale).includes(',') ? ';' : ',';
}

/** Events as the CSV that Excel expects in `locale`. `nameOf(connectionId)` gives a connection's name. */
export function alarmsCsv(events, { nameOf, t, locale }) {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const number = (value) => (value === null ? '' : formatNumber(value, '', locale));
    const columns = {
        raised: (event) => spreadsheetTime(event.raisedAt),
        connection: (event) => nameOf(event.connectionId),
        severity: (event) => t(`severity.${event.severity}`),
        alarm: (event) => alarmText(event, t),
        state: (event) => t(`state.${event.state}`),
        timesRaised: (event) => event.count,
        tag: (event) => event.tagName,
        valueAtTrigger: (event) => number(event.valueAtTrigger),
        limit: (event) => number(event.threshold),
        unit: (event) => event.unit,
        cleared: (event) => spreadsheetTime(event.clearedAt),
        acknowledged: (event) => spreadsheetTime(event.ackedAt),
        acknowledgedBy: (event) => event.ackedBy,
        timeZone: () => timeZone,
    };
    const header = Object.keys(columns).map((column) => t(`facts.${column}`));
    const rows = events.map((event) => Object.values(columns).map((cellOf) => cellOf(event)));
    const csv = Papa.unparse([header, ...rows], { delimiter: delimiterFor(locale), escapeFormulae: FORMULA_START });
    // Excel reads UTF-8 only after a byte-order mark.
    return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
