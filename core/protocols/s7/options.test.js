import { optionsSchema } from './options.js';

test('the defaults reach an S7-1200 or S7-1500', () => {
    expect(optionsSchema.parse({})).toEqual({ rack: 0, slot: 1 });
});

test('one TSAP without the other is refused at the missing one', () => {
    const { error } = optionsSchema.safeParse({ localTsap: 0x0100 });

    expect(error.issues).toMatchObject([{ path: ['remoteTsap'], params: { error: { code: 's7TsapMissing' } } }]);
});

test.each([{ rack: 8 }, { slot: 32 }, { localTsap: 0x10000, remoteTsap: 0 }])('%j does not fit the wire', (options) => {
    expect(optionsSchema.safeParse(options).success).toBe(false);
});
