import { formatNumber } from '@lineside/core/project/formatting.js';
import { describeProblem, pathText } from '@lineside/core/project/problems.js';
import { asksToConfirmServer } from '@lineside/core/protocols/opcua/errors.js';

const OUTCOME_WORDS = {
    confirmed: 'Write confirmed.',
    notConfirmed: 'Write not confirmed.',
    refused: 'Write refused.',
};
const PROBLEMS_SHOWN = 50;

export function isAllGood({ devices, tags, write }) {
    return !write?.error && devices.every(({ error }) => !error) && tags.every(({ quality }) => quality === 'good');
}

function errorJson(error) {
    return error && { code: error.code, message: error.message };
}

export function reportJson({ devices, tags, write, cycleMs }) {
    return JSON.stringify({
        devices: devices.map(({ name, error }) => ({ name, error: errorJson(error) })),
        tags: tags.map(({ tag, value, quality, error }) => ({
            name: tag.name,
            value,
            quality,
            error: errorJson(error),
        })),
        write: write && { outcome: write.outcome, error: errorJson(write.error) },
        cycleMs,
    });
}

export function problemsJson(problems) {
    return JSON.stringify({
        problems: problems.map(({ path, error }) => ({ path: pathText(path), ...errorJson(error) })),
    });
}

/** Names and values come from a file or a device, and must not steer the terminal. */
function printable(text) {
    return text.replace(/\p{Cc}/gu, (character) => `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`);
}

function alignColumns(rows) {
    const widths = rows[0].map((_cell, column) => Math.max(...rows.map((row) => row[column].length)));
    const padded = rows.map((row) => row.map((cell, column) => cell.padEnd(widths[column])));
    return padded.map((row) => row.join('  ').trimEnd());
}

function valueText({ tag, value }) {
    if (value === null) {
        return '-';
    }
    if (tag.dataType === 'string') {
        return `"${value}"`;
    }
    return `${tag.dataType === 'float32' ? formatNumber(value, '', 'en') : value} ${tag.unit}`.trimEnd();
}

function tagLines(tags, devices) {
    const deviceNameByError = new Map(devices.filter(({ error }) => error).map(({ name, error }) => [error, name]));
    const reasonOf = (error) => (deviceNameByError.has(error) ? `See ${deviceNameByError.get(error)}.` : error.message);
    const rows = tags.map((reading) => {
        const { tag, quality, error } = reading;
        return [tag.name, valueText(reading), quality, error ? reasonOf(error) : ''].map(printable);
    });
    return alignColumns([['Tag', 'Value', 'Quality', 'Reason'], ...rows]);
}

function deviceLines({ name, error }) {
    const lines = [`${name}: ${error?.message ?? 'connected'}`];
    if (error && asksToConfirmServer(error)) {
        lines.push(`If that is the server’s certificate, set serverFingerprint to ${error.details.fingerprint}.`);
    }
    return lines;
}

function summaryLines({ tags, write, cycleMs }) {
    const lines = [`${tags.filter(({ quality }) => quality === 'good').length} of ${tags.length} tags good.`];
    const sorted = cycleMs.toSorted((a, b) => a - b);
    if (sorted.length === 1) {
        lines.push(`One cycle: ${sorted[0]} ms.`);
    } else if (sorted.length > 1) {
        const median = sorted[Math.floor(sorted.length / 2)];
        lines.push(`${sorted.length} cycles: median ${median} ms, from ${sorted[0]} to ${sorted.at(-1)} ms.`);
    }
    if (write) {
        lines.push(`${OUTCOME_WORDS[write.outcome]} ${write.error?.message ?? ''}`.trimEnd());
    }
    return lines;
}

export function reportText(report) {
    const { devices, tags } = report;
    return [...tagLines(tags, devices), '', ...devices.flatMap(deviceLines), ...summaryLines(report)]
        .map(printable)
        .join('\n');
}

export function problemsText(file, problems) {
    const lines = [`${file} was refused:`, ...problems.slice(0, PROBLEMS_SHOWN).map(describeProblem)];
    if (problems.length > PROBLEMS_SHOWN) {
        lines.push(`And ${problems.length - PROBLEMS_SHOWN} more. --json lists them all.`);
    }
    return lines.map(printable).join('\n  ');
}
