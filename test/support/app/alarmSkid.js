import { newEvent } from '@lineside/core/alarms/alarmEvents.js';
import { act, screen } from '@testing-library/react-native';
import { startModbusFake } from '../../fakes/modbusFake.js';
import { eventually } from '../eventually.js';
import { createManualClock } from '../manualClock.js';
import { forThisTest } from './devices.js';
import { launchApp } from './launchApp.jsx';

export const TEMPERATURE = 40001;
export const PRESSURE = 40002;
export const LEVEL = 40003;

const CALM = { [TEMPERATURE]: 25, [PRESSURE]: 2, [LEVEL]: 50 };

const ALARM_SKID = {
    tags: [
        { name: 'Temperature', address: `${TEMPERATURE}`, unit: '°C' },
        { name: 'Pressure', address: `${PRESSURE}`, unit: 'bar' },
        { name: 'Level', address: `${LEVEL}`, unit: '%' },
    ],
    elements: [{ kind: 'numericDisplay', tagId: 'Temperature', label: 'Temperature', format: '0' }],
    alarms: [
        {
            text: 'Too hot',
            tagId: 'Temperature',
            condition: 'gt',
            threshold: 80,
            severity: 'critical',
            advice: 'Slow the pump.',
        },
        { text: 'Overpressure', tagId: 'Pressure', condition: 'gt', threshold: 6, severity: 'critical' },
        { text: 'Level low', tagId: 'Level', condition: 'lt', threshold: 20, severity: 'warning' },
    ],
};

/** A connection for `launchApp`, to a calm machine with three alarms. */
export async function alarmSkid(fields) {
    return { device: await forThisTest(startModbusFake(CALM)), project: ALARM_SKID, ...fields };
}

/** An event from an earlier run, closed unless `fields` say otherwise. */
export function storedAlarm(text, fields) {
    const about = { tagId: 'Level', tagName: 'Level', condition: 'lt', threshold: 20, valueAtTrigger: 19 };
    const raisedAt = Date.UTC(2026, 11, 31);
    return newEvent({
        id: text,
        definitionId: text,
        text,
        severity: 'warning',
        state: 'closed',
        raisedAt,
        ...about,
        ...fields,
    });
}

/** What a screen reader says of each row of the open Alarm List. */
export function alarmRows() {
    return screen.queryAllByTestId('alarm-row').map((row) => row.props.accessibilityLabel);
}

/**
 * Launches the app with that machine as "Skid", beside any `others`, and waits for its first poll. The clock stands
 * still until the test moves it.
 */
export async function openAlarmSkid({ alarmEvents, others = [], ...options } = {}) {
    const clock = createManualClock();
    const skid = await alarmSkid({ alarmEvents });
    const phone = await launchApp({ connections: [skid, ...others], platform: { clock }, ...options });
    const pass = (ms) => act(() => clock.advance(ms));

    /** Lets time pass in steps, with the sockets getting a turn after each, until `check` stops throwing. */
    const passUntil = (check, stepMs = 100) =>
        eventually(async () => {
            await pass(stepMs);
            return check();
        });

    /** Sets registers, and waits until the app has read them: a poll begins only once the one before it is in. */
    async function setValues(values, device = skid.device) {
        Object.entries(values).forEach(([address, value]) => device.set(address, value));
        const pollsBefore = device.requests.length;
        await passUntil(() => expect(device.requests.length).toBeGreaterThanOrEqual(pollsBefore + 2));
    }

    await setValues({});
    return { phone, device: skid.device, clock, pass, passUntil, setValues };
}
