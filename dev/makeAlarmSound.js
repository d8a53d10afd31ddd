// Synthesises the sound of a critical alarm: `node dev/makeAlarmSound.js`.
import { writeFileSync } from 'node:fs';

const TARGET = new URL('../mobile/assets/sounds/alarm.wav', import.meta.url);
const SAMPLES_PER_SECOND = 22050;
const BYTES_PER_SAMPLE = 2;
const PEAK = 0.95 * 0x7fff;

// Two alternating notes. Their overtones reach 2 to 4 kHz, where a small speaker is loudest and a machine hall is not.
const NOTES_HZ = [988, 740, 988, 740, 988];
const HARMONIC_LEVELS = [1, 0.5, 0.6, 0.3];
const NOTE_SECONDS = 0.18;
const REST_SECONDS = 0.05;
const FADE_SECONDS = 0.012;

function noteAt(hertz) {
    return Array.from({ length: Math.round((NOTE_SECONDS + REST_SECONDS) * SAMPLES_PER_SECOND) }, (_, index) => {
        const seconds = index / SAMPLES_PER_SECOND;
        const loudness = Math.max(0, Math.min(1, seconds / FADE_SECONDS, (NOTE_SECONDS - seconds) / FADE_SECONDS));
        const phase = 2 * Math.PI * hertz * seconds;
        return loudness * HARMONIC_LEVELS.reduce((sum, level, order) => sum + level * Math.sin((order + 1) * phase), 0);
    });
}

function chunk(name, ...parts) {
    const body = Buffer.concat(parts);
    const size = Buffer.alloc(4);
    size.writeUInt32LE(body.length);
    return Buffer.concat([Buffer.from(name), size, body]);
}

function wavOf(samples) {
    const format = Buffer.alloc(16);
    format.writeUInt16LE(1, 0); // PCM
    format.writeUInt16LE(1, 2); // Mono
    format.writeUInt32LE(SAMPLES_PER_SECOND, 4);
    format.writeUInt32LE(SAMPLES_PER_SECOND * BYTES_PER_SAMPLE, 8);
    format.writeUInt16LE(BYTES_PER_SAMPLE, 12);
    format.writeUInt16LE(8 * BYTES_PER_SAMPLE, 14);

    const gain = PEAK / Math.max(...samples.map(Math.abs));
    const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
    samples.forEach((sample, index) => data.writeInt16LE(Math.round(sample * gain), index * BYTES_PER_SAMPLE));
    return chunk('RIFF', Buffer.from('WAVE'), chunk('fmt ', format), chunk('data', data));
}

writeFileSync(TARGET, wavOf(NOTES_HZ.flatMap(noteAt)));
