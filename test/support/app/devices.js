const started = [];

afterEach(() => Promise.all(started.splice(0).map((device) => device.stop())));

/** Takes a fake that is starting, and stops it when the test ends. */
export async function forThisTest(starting) {
    const device = await starting;
    started.push(device);
    return device;
}
