import { relayIdSchema } from './identifiers.js';

test.each(['7K01-9XM1', '7k019xm1', ' 7KOI 9XML\n'])('the relay ID typed as %j is 7K01-9XM1', (typed) => {
    expect(relayIdSchema.parse(typed)).toBe('7K01-9XM1');
});

test.each(['', '7K01-9XM', '7K01-9XM12', '7K01-9XM?'])('%j is no relay ID', (typed) => {
    expect(relayIdSchema.safeParse(typed).success).toBe(false);
});
