import fc from 'fast-check';
import { FrameBuffer } from './FrameBuffer.js';

const lengthInSecondByte = (bytes) => (bytes.length < 2 ? null : 2 + bytes[1]);

test('a stream gives the same frames however it is cut', () => {
    const bodies = fc.array(fc.uint8Array({ maxLength: 200, size: 'max' }));

    fc.assert(
        fc.property(bodies, fc.integer({ min: 1, max: 300 }), (sent, chunkBytes) => {
            const stream = Uint8Array.from(sent.flatMap((body) => [0, body.length, ...body]));
            const buffer = new FrameBuffer(lengthInSecondByte);
            const frames = [];
            for (let start = 0; start < stream.length; start += chunkBytes) {
                frames.push(...buffer.push(stream.slice(start, start + chunkBytes)));
            }

            expect(frames.map((frame) => [...frame.subarray(2)])).toEqual(sent.map((body) => [...body]));
        }),
        { seed: 1 },
    );
});
