import { render, screen } from '@testing-library/react-native';
import { Line, Path } from 'react-native-svg';
import TrendChart from './TrendChart';

function renderChart(valueByTime, props) {
    const samples = Object.entries(valueByTime).map(([t, value]) => ({ t: Number(t), value }));
    render(
        <TrendChart
            samples={samples}
            from={0}
            to={1000}
            width={300}
            height={160}
            locale="en"
            color="teal"
            {...props}
        />,
    );
}

function draw(valueByTime, chartProps) {
    renderChart(valueByTime, chartProps);
    const { d } = screen.UNSAFE_getAllByType(Path).find(({ props }) => props.stroke === 'teal').props;
    return [...d.matchAll(/([A-Z]) ?([\d.]+)[ ,]([\d.]+)/g)].map(([, command, x, y]) => ({
        command,
        x: Number(x),
        y: Number(y),
    }));
}

test('samples stand at their times, not at even steps', () => {
    const [first, second, last] = draw({ 0: 1, 100: 2, 1000: 3 });

    expect((second.x - first.x) / (last.x - first.x)).toBeCloseTo(0.1);
});

test('the line is straight segments, broken at a gap', () => {
    const points = draw({ 100: 1, 200: 2, 300: null, 400: 3, 500: 1, 600: 2 });

    expect(points.map(({ command }) => command).join('')).toBe('MLMLL');
});

test('a spike of one sample among a thousand is drawn', () => {
    const points = draw(Array.from({ length: 1000 }, (_, t) => (t === 437 ? 100 : 0)));

    expect(new Set(points.map(({ y }) => y)).size).toBe(2);
});

test('rounding noise draws as a level line', () => {
    const [first, second] = draw({ 100: 0.3, 200: 0.1 + 0.2 });

    expect(first.y).toBeCloseTo(second.y);
});

test('a threshold that the values never reach is drawn above them', () => {
    const points = draw({ 100: 20, 200: 30 }, { thresholds: [{ value: 80, color: 'red' }] });

    const { y1 } = screen.UNSAFE_getAllByType(Line).find(({ props }) => props.stroke === 'red').props;
    expect(y1).toBeGreaterThan(0);
    expect(y1).toBeLessThan(points[1].y);
});

test.each([
    ['no samples', {}],
    ['one sample', { 500: 3 }],
    ['nothing but zeros', { 100: 0, 200: 0 }],
])('a chart of %s holds no NaN, which would crash Android’s path parser', (_name, valueByTime) => {
    renderChart(valueByTime);

    expect(JSON.stringify(screen.toJSON())).not.toContain('NaN');
});
