import { optionsSchema } from './options.js';

test('the defaults are the careful ones', () => {
    expect(optionsSchema.parse({})).toEqual({
        unitId: 1,
        wordOrder: 'ABCD',
        spanGaps: false,
        maxInFlight: 1,
        alwaysWriteMultiple: false,
    });
});

test.each([{ unitId: 0 }, { unitId: 247 }, { unitId: 255 }, { maxInFlight: 16 }])('%j is accepted', (options) => {
    expect(optionsSchema.parse(options)).toMatchObject(options);
});

test.each([{ unitId: -1 }, { unitId: 248 }, { unitId: 256 }, { maxInFlight: 17 }])('%j is refused', (options) => {
    expect(optionsSchema.safeParse(options).success).toBe(false);
});
