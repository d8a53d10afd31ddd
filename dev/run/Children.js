import { fork } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync, writeSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';
import { DevError } from './DevError.js';

const END_WITH_PARENT = new URL('endWithParent.js', import.meta.url).href;
const LAST_LINE_COUNT = 20;
const STOP_GRACE_MS = 5000;

/**
 * The Node programs that the dev command runs. All that one prints goes to its log file. Once it is ready, each line
 * that its `isTrouble(line, isError)` picks also goes to `onTrouble(line)`, and its unasked end to `onDeath(error)`.
 */
export class Children {
    isStopping = false;
    #running = new Set();
    #shortJobs = [];
    #options;

    constructor({ logFolder, onTrouble, onDeath, stopGraceMs = STOP_GRACE_MS }) {
        this.#options = { logFolder, onTrouble, onDeath, stopGraceMs };
    }

    /** Resolves with its last lines once one matches `readyLine`, and rejects with them if it ends before that. */
    async start({ name, script, args = [], cwd, env, readyLine, isTrouble }) {
        if (this.isStopping) {
            throw new DevError(`The ${name} process was not started, as everything is stopping.`);
        }
        const { logFolder, onTrouble, onDeath } = this.#options;
        mkdirSync(logFolder, { recursive: true });
        const logFile = path.join(logFolder, `${name}.log`);
        const log = openSync(logFile, 'w');
        const child = fork(script, args, {
            cwd,
            env: { ...process.env, ...env },
            execArgv: ['--import', END_WITH_PARENT],
            stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
        });
        this.#running.add(child);
        child.on('exit', () => this.#running.delete(child));

        return new Promise((resolve, reject) => {
            let lastLines = [];
            let isReady = false;

            const hear = (colouredLine, isError) => {
                const line = stripVTControlCharacters(colouredLine);
                writeSync(log, `${line}\n`);
                lastLines = [...lastLines, line].slice(-LAST_LINE_COUNT);
                if (!isReady && readyLine.test(line)) {
                    isReady = true;
                    resolve(lastLines.join('\n'));
                } else if (isReady && !this.isStopping && isTrouble(line, isError)) {
                    onTrouble(`[${name}] ${line}`);
                }
            };
            createInterface(child.stdout).on('line', (line) => hear(line, false));
            createInterface(child.stderr).on('line', (line) => hear(line, true));

            child.on('close', (code, signal) => {
                closeSync(log);
                const heading = `The ${name} process ended (${signal ?? `exit code ${code}`}). The end of ${logFile}:`;
                const error = new DevError([heading, ...lastLines].join('\n  '));
                if (!isReady) {
                    reject(error);
                } else if (!this.isStopping) {
                    onDeath(error);
                }
            });
        });
    }

    /** For a short shell command, whose own children would outlive a kill. */
    finishBeforeStopping(job) {
        this.#shortJobs.push(job);
        return job;
    }

    /** Asks each to end, and kills one that does not. */
    async stop() {
        this.isStopping = true;
        await Promise.all([...this.#running].map((child) => this.#end(child)));
        await Promise.allSettled(this.#shortJobs);
    }

    async #end(child) {
        const timer = setTimeout(() => child.kill('SIGKILL'), this.#options.stopGraceMs);
        child.kill('SIGTERM');
        await once(child, 'exit');
        clearTimeout(timer);
    }
}
