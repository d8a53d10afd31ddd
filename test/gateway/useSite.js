import { startSite } from '../support/gateway/startSite.js';

function use(before, after, options) {
    const site = {};
    before(async () => Object.assign(site, await startSite(options)));
    after(() => site.stop());
    return site;
}

/** One site for all the tests of a file. Each test has phones of its own, and finds no earlier write at the PLC. */
export function useSharedSite(options) {
    const site = use(beforeAll, afterAll, options);
    beforeEach(() => {
        site.plc.writes.length = 0;
    });
    afterEach(() => site.hangUp());
    return site;
}

/** A new site for each test. */
export function useFreshSite(options) {
    return use(beforeEach, afterEach, options);
}
