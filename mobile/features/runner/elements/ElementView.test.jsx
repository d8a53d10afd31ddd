import { ELEMENT_KINDS } from '@lineside/core/project/elementKinds.js';
import { elementSchema } from '@lineside/core/project/schema.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { createInstance } from 'i18next';
import { StyleSheet } from 'react-native';
import { COLORS } from '../../../constants/colors';
import runner from '../../../locales/en/runner.json';
import ElementView from './ElementView';
import { cardOf } from './tileLayout';

const SIZE = { width: 350, height: 140, scale: 1 };
const TAG = { name: 'Level', dataType: 'int16', scale: 1, offset: 0, unit: '%' };
const HIGH = { condition: 'gt', threshold: 80, severity: 'warning' };
const KINDS_WITH_TAG = Object.keys(ELEMENT_KINDS).filter((kind) => kind !== 'navigationButton');

const i18n = createInstance();
i18n.init({ lng: 'en', resources: { en: { runner } } });

const good = (value) => ({ value, quality: 'good' });
const styleOf = (testID) => StyleSheet.flatten(screen.getByTestId(testID).props.style);
const shareOfBar = (points) => points / cardOf(SIZE).innerWidth;
const expectSpoken = (text) => expect(screen.getByLabelText('Level')).toHaveAccessibilityValue({ text });

/** Draws with no store, router or provider around it, as the designer does. */
function draw(fields, props) {
    const element = elementSchema.parse({ id: 'element', x: 0, y: 0, w: 1, h: 1, ...fields });
    render(
        <ElementView element={element} tag={TAG} t={i18n.getFixedT('en', 'runner')} locale="en" {...SIZE} {...props} />,
    );
}

describe.each(KINDS_WITH_TAG)('a %s', (kind) => {
    test('shows the age of a stale value', () => {
        draw({ kind }, { tagValue: { value: 1, quality: 'stale', timestamp: 1000 }, now: 181000 });

        expect(screen.getByText('3 min ago')).toBeOnTheScreen();
    });

    test('shows no value for a bad tag', () => {
        draw({ kind }, { tagValue: { value: 1, quality: 'bad' } });

        expectSpoken('No value');
    });

    test('says that its tag has never been read', () => {
        draw({ kind });

        expectSpoken('Not read yet');
    });
});

test.each(Object.keys(ELEMENT_KINDS))('a %s that is not bound yet shows its label', (kind) => {
    draw({ kind, label: 'New' }, { tag: undefined });

    expect(screen.getByText('New')).toBeOnTheScreen();
});

test.each(Object.keys(ELEMENT_KINDS))('no part of a %s gets a negative size, however small it is', (kind) => {
    const side = fc.integer({ min: 1, max: 60 });
    const property = fc.property(side, side, fc.constantFrom('good', 'stale'), (width, height, quality) => {
        draw({ kind, label: 'Level' }, { width, height, tagValue: { value: 1, quality, timestamp: 0 } });

        const parts = screen.root.findAll(({ type }) => typeof type === 'string');
        const sizes = parts
            .map(({ props }) => ({ ...props, ...StyleSheet.flatten(props.style) }))
            .flatMap((part) => [part.width, part.height, part.maxWidth, part.fontSize]);
        screen.unmount();
        expect(sizes.filter((size) => size < 0)).toEqual([]);
    });

    fc.assert(property, { seed: 1, numRuns: 40 });
});

test('a label with a tag shows its text', () => {
    draw({ kind: 'label' }, { tagValue: good('Filling') });

    expect(screen.getByText('Filling')).toBeOnTheScreen();
});

test.each(['switch', 'lamp'])('a %s that is neither on nor off shows the value itself', (kind) => {
    draw({ kind }, { tagValue: good(7) });

    expectSpoken('Value 7');
});

test('a switch is on at the value that its onValue rounds to', () => {
    draw({ kind: 'switch', onValue: 2.4 }, { tagValue: good(2) });

    expect(screen.getByRole('switch')).toBeChecked();
});

test('a lamp whose value raises an alarm takes that alarm’s colour', () => {
    draw({ kind: 'lamp' }, { tagValue: good(1), alarms: [{ condition: 'true', severity: 'critical' }] });

    expect(screen.getByText('On')).toHaveStyle({ color: COLORS.error });
});

describe('a bar gauge', () => {
    const GAUGE = { kind: 'barGauge', min: 20, max: 120 };

    test('fills its share of the scale', () => {
        draw(GAUGE, { tagValue: good(45) });

        expect(shareOfBar(styleOf('bar-fill').width)).toBeCloseTo(0.25);
    });

    test('fills from zero on a scale that runs through it', () => {
        draw({ ...GAUGE, min: -100, max: 100 }, { tagValue: good(50) });

        expect(shareOfBar(styleOf('bar-fill').left)).toBeCloseTo(0.5);
    });

    test('marks an alarm limit at its place', () => {
        draw(GAUGE, { tagValue: good(45), alarms: [HIGH] });

        expect(shareOfBar(styleOf('bar-limit').left)).toBeCloseTo(0.6);
    });

    test('names a limit rather than the end that it crowds', () => {
        draw(GAUGE, { tagValue: good(45), alarms: [{ ...HIGH, threshold: 116 }] });

        expect(screen.getByText('116')).toBeOnTheScreen();
        expect(screen.queryByText('120')).toBeNull();
    });

    test('says that its value is past a limit', () => {
        draw(GAUGE, { tagValue: good(81), alarms: [HIGH] });

        expectSpoken('81 %, above its limit');
    });
});

test.each(['switch', 'numericInput', 'pushButton'])(
    'a greyed %s has a child that takes its taps on Android',
    (kind) => {
        const onTap = jest.fn();
        draw({ kind }, { tagValue: { value: 1, quality: 'bad' }, onTap });

        fireEvent.press(screen.getByTestId('disabled-cover'));

        expect(onTap).toHaveBeenCalled();
    },
);
