import { rawOfValue } from '@lineside/core/project/scaling.js';
import { buildProject } from '@lineside/test/support/buildProject.js';
import fc from 'fast-check';
import { WriteRules } from './write-rules.js';

const INPUT = { kind: 'numericInput', min: 0, max: 100 };
const SWITCH = { kind: 'switch', label: 'Mode', onValue: 200, offValue: 300 };
const BUTTON = { kind: 'pushButton', label: 'Start', onValue: 7 };

function rulesFor(elements, tag) {
    const tags = [{ name: 'Tag', address: '40001', writable: true, ...tag }];
    return new WriteRules(buildProject({ tags, elements: elements.map((element) => ({ ...element, tagId: 'Tag' })) }));
}

test.each([
    ['a value within an input’s range', [INPUT], { raw: 100 }],
    ['a value that one of two controls allows', [INPUT, SWITCH], { raw: 300 }],
    ['the press of a button', [BUTTON], { raw: 7, buttonId: 'Start' }],
])('%s is taken', (_name, elements, write) => {
    expect(rulesFor(elements).refusalOf({ tagId: 'Tag', ...write })).toBeNull();
});

test.each([
    ['a value past an input’s range', [INPUT], { raw: 101 }, 'outOfRange'],
    ['text for a number', [INPUT], { raw: '50' }, 'notANumber'],
    ['a fraction for a whole number', [INPUT], { raw: 1.5 }, 'doesNotFit'],
    ['a value past the type of an open input', [{ kind: 'numericInput' }], { raw: 40000 }, 'doesNotFit'],
    ['a third value for a switch', [SWITCH], { raw: 250 }, 'writeNotInProject'],
    ['a tag that is only shown', [{ kind: 'numericDisplay' }], { raw: 1 }, 'writeNotInProject'],
    ['a tag that does not exist', [INPUT], { tagId: 'Other', raw: 1 }, 'writeNotInProject'],
    ['a button’s on as a plain write, which nothing would release', [BUTTON], { raw: 7 }, 'writeNotInProject'],
    ['a press with another value', [BUTTON], { raw: 8, buttonId: 'Start' }, 'writeNotInProject'],
    ['a press of what is no button', [SWITCH], { raw: 200, buttonId: 'Mode' }, 'writeNotInProject'],
])('%s is refused', (_name, elements, write, code) => {
    expect(rulesFor(elements).refusalOf({ tagId: 'Tag', ...write }).code).toBe(code);
});

test('whatever an input takes is taken, however its scale rounds it', () => {
    const tags = fc.record({
        dataType: fc.constantFrom('int32', 'float32'),
        scale: fc.constantFrom(0.1, 3, -0.7),
        offset: fc.constantFrom(0, -273.15),
    });
    const values = fc.oneof(
        fc.constantFrom(0, 100),
        fc.integer({ min: 0, max: 10000 }).map((n) => n / 100),
    );
    const property = fc.property(tags, values, (tag, value) => {
        const rules = rulesFor([INPUT], tag);
        expect(rules.refusalOf({ tagId: 'Tag', raw: rawOfValue(rules.tagOf('Tag'), value) })).toBeNull();
    });

    fc.assert(property, { seed: 502 });
});
