import { countRequestIds } from './requestIds.js';

test('ids start again before they outgrow 16 bits', () => {
    const ids = Array.from({ length: 0x10000 }, countRequestIds());

    expect(ids.slice(-2)).toEqual([0xffff, 1]);
});
