import { nodePlatform } from '@lineside/gateway/src/platform/node-platform.js';
import { Kiosk } from '@lineside/mobile/features/kiosk/services/Kiosk';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { tap } from './gestures.js';

export const PIN = '2468';
export const WRONG_PIN = '1111';

/** The `secrets` that setting `PIN` leaves in the secure store, for `launchApp`, and its `recoveryCode`. */
export async function storedPin() {
    const secrets = {};
    const secureStore = { set: async (key, text) => Object.assign(secrets, { [key]: text }) };
    const recoveryCode = await new Kiosk({ secureStore, platform: nodePlatform }).setPin(PIN);
    return { secrets, recoveryCode };
}

export async function typeDigits(digits) {
    for (const digit of digits) {
        await fireEventAsync.press(screen.getAllByLabelText(digit).at(-1));
    }
}

/** Types on the open keypad, taps `button`, and waits for the answer. */
export async function enterDigits(digits, button = 'Unlock') {
    await typeDigits(digits);
    await tap(button);
    await waitFor(() => expect(screen.queryByRole('button', { busy: true })).not.toBeOnTheScreen());
}

/** Goes through the sheet that takes a new PIN. */
export async function choosePin(pin) {
    await enterDigits(pin, 'Continue');
    await enterDigits(pin, 'Save PIN');
    await tap('I have written it down', 'switch');
    await tap('Done');
}

export async function enterWrongPin(times) {
    for (let tries = 0; tries < times; tries++) {
        await enterDigits(WRONG_PIN);
    }
}
