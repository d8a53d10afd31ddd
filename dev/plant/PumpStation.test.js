import { ALARMS } from '../demo/alarms.js';
import { TAGS } from '../demo/tags.js';
import { PumpStation } from './PumpStation.js';

const STEPS_PER_SECOND = 10;

function isMet({ tagId, condition, threshold }, values) {
    const value = values[tagId];
    return { gt: value > threshold, lt: value < threshold, true: value === true }[condition];
}

/** Gives the commands, runs the station, and returns the ids of the alarms whose condition was met meanwhile. */
function run(station, commands, seconds) {
    const alarmIds = new Set();
    Object.assign(station.commands, commands);
    for (let step = 0; step < seconds * STEPS_PER_SECOND; step++) {
        station.step(1 / STEPS_PER_SECOND);
        const { values } = station;
        ALARMS.filter((alarm) => isMet(alarm, values)).forEach(({ id }) => alarmIds.add(id));
    }
    return [...alarmIds];
}

test('the station has a value for each tag of the demo', () => {
    expect(Object.keys(new PumpStation().values).sort()).toEqual(TAGS.map(({ id }) => id).sort());
});

test('left alone, it stays calm', () => {
    expect(run(new PumpStation(), {}, 600)).toEqual([]);
});

test.each([
    { commands: { pump1Run: false }, alarmId: 'levelHigh' },
    { commands: { pump2Run: true }, alarmId: 'levelLow' },
    { commands: { inletOpen: false }, alarmId: 'levelLow' },
    { commands: { outletOpen: false }, alarmId: 'pressureHigh' },
    { commands: { speedSetpoint: 100 }, alarmId: 'pump1TooHot' },
    { commands: { drain: true }, alarmId: 'levelLow' },
])('$commands leads to $alarmId within a minute', ({ commands, alarmId }) => {
    expect(run(new PumpStation(), commands, 60)).toContain(alarmId);
});

test('the level follows its set-point', () => {
    const station = new PumpStation();

    run(station, { levelSetpoint: 70 }, 120);

    expect(Math.abs(station.values.level - 70)).toBeLessThan(3);
});

test('a valve reports open only once it has travelled', () => {
    const station = new PumpStation();
    run(station, { inletOpen: false }, 3);

    run(station, { inletOpen: true }, 1);
    expect(station.values.inletIsOpen).toBe(false);

    run(station, {}, 2);
    expect(station.values.inletIsOpen).toBe(true);
});

test('pumps that tripped on an empty tank stay off until the trip is reset', () => {
    const station = new PumpStation();
    run(station, { inletOpen: false }, 60);

    run(station, { inletOpen: true }, 20);
    expect(station.values).toMatchObject({ pump1Running: false, status: 'Tripped: tank empty' });

    run(station, { resetTrip: true }, 0.3);
    expect(station.values).toMatchObject({ pump1Running: true, status: 'Pumping' });
});

test('the station clears the volume, and the command that asked for it', () => {
    const station = new PumpStation();

    run(station, { resetVolume: true }, 0.1);

    expect(station.values).toMatchObject({ pumpedVolume: 0, resetVolume: false });
});
