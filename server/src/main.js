import { systemClock } from '@lineside/core/clock.js';
import { readSettingsOrExit } from './settings.js';
import { runServer } from './run-server.js';

await runServer({ settings: readSettingsOrExit(), clock: systemClock });
