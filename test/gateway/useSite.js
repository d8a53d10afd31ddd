import { startSite } from '../support/gateway/startSite.js';

/** One site for all the tests of a file. Each test has phones of its own, and finds no earlier write at the PLC. */
export function useSharedSite(options) {
    const site = {};
    beforeAll(async () => Object.assign(site, await startSite(options)), 60000);
    beforeEach(() => {
        site.plc.writes.length = 0;
    });
    afterEach(() => site.hangUp());
    afterAll(() => site.stop());
    return site;
}
