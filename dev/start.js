import { Children } from './run/Children.js';
import { DevError } from './run/DevError.js';
import { onStopRequest } from './run/onStopRequest.js';
import { readOptions, USAGE } from './run/options.js';
import { startEverything } from './run/startEverything.js';
import { summaryOf } from './run/summary.js';

let children = null;
let isReady = false;

// The plant, the bridge and the stand-ins live in this process, and end with it.
async function exit(code) {
    await children?.stop();
    process.exit(code);
}

function fail(error) {
    if (!children?.isStopping) {
        console.error(error instanceof DevError ? error.message : error);
        exit(1);
    }
}

// Until all is ready, a child may warn of the very thing that the set-up is about to mend.
function showTrouble(line) {
    if (isReady) {
        console.error(line);
    }
}

onStopRequest(() => exit(0));
process.on('uncaughtException', fail);

const options = readOptions(process.argv.slice(2), process.env);
if (options.wantsHelp) {
    console.log(USAGE);
} else {
    console.log('Starting Lineside…');
    children = new Children({ logFolder: options.folders.logs, onTrouble: showTrouble, onDeath: fail });
    console.log(summaryOf(await startEverything(options, children), options));
    isReady = true;
}
