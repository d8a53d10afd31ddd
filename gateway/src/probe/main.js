import path from 'node:path';
import { nodePlatform } from '../platform/node-platform.js';
import { parseArguments, USAGE } from './arguments.js';
import { loadCredentials } from './credentials.js';
import { loadProject } from './load-project.js';
import { Probe } from './probe.js';
import { isAllGood, problemsJson, problemsText, reportJson, reportText } from './report.js';

const EXIT = { allGood: 0, notAllGood: 1, refused: 2 };

/** npm runs a script in the repository's root, and says in INIT_CWD where it was called. */
function callersFolder() {
    return process.env.npm_lifecycle_event === 'probe' ? process.env.INIT_CWD : process.cwd();
}

/** The system would go on trying to deliver an unanswered write after the process has gone. */
function abortOnSignals(probe) {
    for (const signal of ['SIGINT', 'SIGTERM']) {
        process.once(signal, () => {
            probe.abort();
            process.exit(EXIT.notAllGood);
        });
    }
}

async function probeFile({ file, json, cycles, assignment }) {
    const { project, problems } = await loadProject(path.resolve(callersFolder(), file), nodePlatform.crypto);
    if (!project) {
        console.error(problemsText(file, problems));
        if (json) {
            console.log(problemsJson(problems));
        }
        return EXIT.refused;
    }
    const probe = new Probe({ project, platform: nodePlatform, loadCredentials });
    abortOnSignals(probe);
    const report = await probe.run({ cycles, assignment });
    console.log(json ? reportJson(report) : reportText(report));
    return isAllGood(report) ? EXIT.allGood : EXIT.notAllGood;
}

function main(args) {
    let command;
    try {
        command = parseArguments(args);
    } catch (error) {
        console.error(`${error.message}\n${USAGE}`);
        return EXIT.refused;
    }
    if (command.help) {
        console.log(USAGE);
        return EXIT.allGood;
    }
    return probeFile(command);
}

process.exitCode = await main(process.argv.slice(2));
