import { ERROR_SENTENCES } from '@lineside/core/errorSentences.js';

const MAX_FRAMES = 40;
const MAX_CAUSES = 3;

// A release build of Hermes writes `at poll (address at index.android.bundle:1:52114)`.
const FRAME = /^\s+at (?:(.+?) \()?(.+):(\d+:\d+)\)?$/gm;

// Any text of an error may hold a host or a value, so only what has one of these shapes gets into a report.
const ERROR_NAME = /^[A-Za-z]*Error$/;
const SYSTEM_CODE = /^E[A-Z_]+$/;
const FUNCTION_NAME = /^[A-Za-z_$#][\w$#.<> ]*$/;
const SCRIPT_NAME = /\.(jsx?|bundle|jsbundle)$/;

function frameLine([, functionName = '', source, place]) {
    const name = FUNCTION_NAME.test(functionName) ? functionName : 'anonymous';
    const script = source.split(/[/\\? ]/).findLast((part) => SCRIPT_NAME.test(part));
    return script ? `    at ${name} (${script}:${place})` : null;
}

function frameLines({ stack = '', message }) {
    // A stack begins with the message, and a message of several lines could pass for frames.
    const frames = [...stack.replace(message, '').matchAll(FRAME)];
    return frames.map(frameLine).filter(Boolean).slice(0, MAX_FRAMES);
}

function heading({ name, code }) {
    const kind = ERROR_NAME.test(name) ? name : 'Error';
    return Object.hasOwn(ERROR_SENTENCES, code) || SYSTEM_CODE.test(code) ? `${kind} (${code})` : kind;
}

/** The kind, code and stack frames of what was thrown, and of its causes. Never a message. */
export function describeCrash(thrown, causesLeft = MAX_CAUSES) {
    if (!(thrown instanceof Error)) {
        return `A thrown ${typeof thrown}`;
    }
    const lines = [heading(thrown), ...frameLines(thrown)];
    if (thrown.cause && causesLeft > 0) {
        lines.push(`Caused by: ${describeCrash(thrown.cause, causesLeft - 1)}`);
    }
    return lines.join('\n');
}
