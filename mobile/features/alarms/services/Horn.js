import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { AppState, Vibration } from 'react-native';

const SOUND = require('../../../assets/sounds/alarm.wav');

const REPEAT_MS = 2000;
const VIBRATION_MS = 600;

/**
 * The sound and vibration of a critical alarm. Each repeat is started afresh: a looping player stays paused after a
 * phone call, or when headphones are pulled out.
 */
export class Horn {
    #clock;
    #player = null;
    #timer = null;

    constructor(clock) {
        this.#clock = clock;
    }

    start() {
        if (this.#timer === null) {
            this.#repeat();
        }
    }

    stop() {
        if (this.#timer !== null) {
            this.#clock.clearTimeout(this.#timer);
            this.#timer = null;
            Vibration.cancel();
            this.#player?.pause();
            this.#player?.release();
            this.#player = null;
        }
    }

    #repeat() {
        this.#timer = this.#clock.setTimeout(() => this.#repeat(), REPEAT_MS);
        if (AppState.currentState !== 'background') {
            Vibration.vibrate(VIBRATION_MS);
            // The system refuses audio during a call. The next repeat asks again.
            Promise.allSettled([this.#play()]);
        }
    }

    async #play() {
        this.#player ??= createAudioPlayer(SOUND);
        await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
        // The player is gone if the horn was stopped meanwhile.
        await this.#player?.seekTo(0);
        this.#player?.play();
    }
}
