import { act, fireEvent, fireEventAsync, screen, within } from '@testing-library/react-native';

/** Waits for the control with this name to be enabled, and taps it. */
export async function tap(name, role = 'button') {
    const control = await screen.findByRole(role, { name, disabled: false });
    // Not what the handler returns: a tap is over at once, however long the work that it starts.
    await act(async () => {
        fireEvent.press(control);
    });
}

export async function longPress(name) {
    await fireEventAsync(await screen.findByText(name), 'longPress');
}

/** Replaces the text of each field, by its label. */
export async function fillIn(textByLabel) {
    for (const [label, text] of Object.entries(textByLabel)) {
        await fireEventAsync.changeText(await screen.findByLabelText(label), String(text));
    }
}

/** Queries for the window of the open sheet or dialog, which covers all else. */
export function inOpenSheet() {
    return within(screen.UNSAFE_getByType('Modal'));
}
