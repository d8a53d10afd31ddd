import { distanceBetween } from '../elements/touches';

const DOUBLE_TAP_MS = 500;
const SAME_SPOT = 32;

/**
 * Tells a tap that is meant from the second half of a double tap. A write can be confirmed between the two, so the
 * second would switch straight back. And if the first closed a sheet or changed the screen, the second lands on
 * whichever control has come to lie under the finger. So does a touch that lands just after the controls have moved.
 */
export function createTapFilter(clock) {
    let firstTouch = null;
    let secondTouch = null;
    let lastCommand = null;
    let lastShift = null;
    let misaimedTouch = null;
    const isRecent = (moment) => moment !== null && clock.now() - moment.at < DOUBLE_TAP_MS;

    return {
        noteTouch(point) {
            const touch = { point, at: clock.now() };
            misaimedTouch = isRecent(lastShift) ? touch : null;
            if (isRecent(firstTouch) && distanceBetween(firstTouch.point, point) <= SAME_SPOT) {
                secondTouch = touch;
            } else {
                firstTouch = touch;
                secondTouch = null;
            }
        },

        noteShift() {
            lastShift = { at: clock.now() };
        },

        isSecondTouch: () => isRecent(secondTouch),

        isMisaimed: () => isRecent(misaimedTouch),

        /** False if this element has only just sent a command. A keyboard or a screen reader taps with no touch. */
        takeCommand(element) {
            if (isRecent(lastCommand) && lastCommand.element === element) {
                return false;
            }
            lastCommand = { element, at: clock.now() };
            return true;
        },
    };
}
