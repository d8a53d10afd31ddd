import { tap } from '@lineside/test/support/app/gestures.js';
import { openRunner } from '@lineside/test/support/app/openRunner.js';
import { screen } from '@testing-library/react-native';
import ElementView from './elements/ElementView';

jest.mock('./elements/ElementView', () => ({
    __esModule: true,
    default: jest.fn(jest.requireActual('./elements/ElementView').default),
}));

// A trend is left out: its time axis moves each second, whatever its tag does.
const KINDS = ['numericDisplay', 'switch', 'numericInput', 'lamp', 'barGauge', 'pushButton', 'label'];
const TAGS = Array.from({ length: 200 }, (_, n) => ({ name: `Tag ${n}`, address: `${40001 + n}`, writable: true }));

const renderedLabels = () => ElementView.mock.calls.map(([{ element }]) => element.label);

async function openFullScreen() {
    const runner = await openRunner({
        faults: { hasEveryAddress: true },
        tags: TAGS,
        elements: TAGS.map(({ name }, n) => {
            const box = { x: (n % 10) * 39, y: Math.floor(n / 10) * 35, w: 38, h: 34 };
            return { kind: KINDS[n % KINDS.length], label: name, tagId: name, ...box };
        }),
    });
    const liveRenders = () => ElementView.mock.calls.filter(([{ tagValue }]) => tagValue.quality === 'good');
    await runner.passUntil(() => expect(liveRenders().length).toBeGreaterThanOrEqual(TAGS.length), 0);
    ElementView.mockClear();
    return runner;
}

beforeEach(() => ElementView.mockClear());

test('one tag changing on a screen of 200 elements renders one element, once', async () => {
    const { device, pass } = await openFullScreen();

    device.set(40008, 1234);
    await pass(500);

    await screen.findByText('1234');
    expect(renderedLabels()).toEqual(['Tag 7']);
});

test('polls that change nothing render no element', async () => {
    const { device, passUntil } = await openFullScreen();
    device.requests.length = 0;

    await passUntil(() => expect(device.requests.filter(({ start }) => start === 0).length).toBeGreaterThan(3));

    expect(renderedLabels()).toEqual([]);
});

test('a command renders only its own element', async () => {
    await openFullScreen();

    await tap('Tag 1', 'switch');

    await screen.findByRole('switch', { checked: true, busy: false });
    expect(new Set(renderedLabels())).toEqual(new Set(['Tag 1']));
});
