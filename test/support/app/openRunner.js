import { act, fireEvent, screen } from '@testing-library/react-native';
import { startModbusFake } from '../../fakes/modbusFake.js';
import { eventually } from '../eventually.js';
import { createManualClock } from '../manualClock.js';
import { tap } from './gestures.js';
import { launchApp } from './launchApp.jsx';

const KEY_NAMES = { '.': 'Decimal point', '-': 'Change sign' };
const SLIDER_WIDTH = 356;
const SLIDER_TRAVEL = 300;

const devices = [];

afterEach(() => Promise.all(devices.splice(0).map((device) => device.stop())));

/**
 * Launches the app into the Runner, online to a Modbus fake that holds `memory`. The rest describes the project.
 * The socket is real, and the clock stands still until the test moves it.
 */
export async function openRunner({ memory = { 40001: 0 }, faults, settings, secrets, locale, ...project }) {
    const clock = createManualClock();
    const device = await startModbusFake(memory, faults);
    devices.push(device);
    const phone = await launchApp({
        connections: [{ device, project }],
        settings,
        secrets,
        locale,
        platform: { clock },
    });
    const pass = (ms) => act(() => clock.advance(ms));

    /** Lets time pass in steps, with the socket getting a turn after each, until `check` stops throwing. */
    const passUntil = (check, stepMs = 50) =>
        eventually(async () => {
            await pass(stepMs);
            return check();
        });

    await passUntil(() => {
        expect(screen.getByText('Online')).toBeOnTheScreen();
        // A count, since Jest takes seconds to print an element for each try that fails.
        expect(screen.queryAllByText(/Not read yet|Nicht gelesen/).length).toBe(0);
    }, 0);
    return { phone, device, clock, pass, passUntil };
}

/** What a screen reader says of an element after its name. */
export function spokenValueOf(name) {
    const { props } = screen.getByLabelText(name);
    return props['aria-valuetext'] ?? props.accessibilityValue.text;
}

export function expectStatus(state) {
    expect(screen.getByRole('button', { name: `Connection status: ${state}` })).toBeOnTheScreen();
}

/** Taps an element, whether or not it is enabled. */
export function touch(name) {
    return act(async () => {
        fireEvent.press(screen.getByLabelText(name));
    });
}

export async function typeNumber(text) {
    for (const key of text) {
        await tap(KEY_NAMES[key] ?? key);
    }
}

/** Puts a finger on a view, 20 points from its corner, through the responder events that a phone sends. */
export async function fingerOn(view) {
    let [pageX, pageY] = [100, 100];
    const send = (handler) =>
        act(async () => {
            view.props[handler]({ nativeEvent: { identifier: 0, pageX, pageY, locationX: 20, locationY: 20 } });
        });
    await send('onResponderGrant');
    return {
        moveBy(dx, dy) {
            pageX += dx;
            pageY += dy;
            return send('onResponderMove');
        },
        lift: () => send('onResponderRelease'),
        loseToScroll: () => send('onResponderTerminate'),
    };
}

export async function fingerOnKnob() {
    const layout = { width: SLIDER_WIDTH };
    fireEvent(await screen.findByLabelText('Slide to confirm'), 'layout', { nativeEvent: { layout } });
    return fingerOn(screen.getByTestId('slide-knob'));
}

/** Drags the confirming knob this share of its way, and lets go. */
export async function slideKnob(share) {
    const finger = await fingerOnKnob();
    await finger.moveBy(share * SLIDER_TRAVEL, 0);
    await finger.lift();
}
