const WIDTH = 390;
const HEIGHT = 660;
const MARGIN = 16;
const TOP = 12;
const COLUMN_GAP = 8;
const ROW_GAP = 10;

/** Lays out rows of `[height, ...elements]`. The elements of a row share its width equally. */
function screen(id, name, rows) {
    const elements = [];
    let y = TOP;
    for (const [h, ...row] of rows) {
        const w = (WIDTH - 2 * MARGIN - (row.length - 1) * COLUMN_GAP) / row.length;
        row.forEach((element, column) => {
            elements.push({
                id: `${id}-${elements.length + 1}`,
                x: MARGIN + column * (w + COLUMN_GAP),
                y,
                w,
                h,
                ...element,
            });
        });
        y += h + ROW_GAP;
    }
    return { id, name, width: WIDTH, height: HEIGHT, elements };
}

const bound = (kind) => (label, tagId, fields) => ({ kind, label, tagId, ...fields });
const text = bound('label');
const display = bound('numericDisplay');
const input = bound('numericInput');
const toggle = bound('switch');
const button = bound('pushButton');
const lamp = bound('lamp');
const gauge = bound('barGauge');
const trend = bound('trend');
const heading = (label) => ({ kind: 'label', label });
const link = (label, targetScreenId) => ({ kind: 'navigationButton', label, targetScreenId });

const LEVEL = { format: '0.0', min: 0, max: 100 };
const TEMPERATURE = { format: '0.0', min: 20, max: 110 };

const overview = screen('overview', 'Overview', [
    [56, text('Station', 'status')],
    [140, gauge('Tank level', 'level', LEVEL)],
    [
        92,
        display('Inflow', 'inflow', { format: '0' }),
        display('Outflow', 'outflow', { format: '0' }),
        display('Pressure', 'pressure', { format: '0.0' }),
    ],
    [84, toggle('Pump 1', 'pump1Run'), toggle('Pump 2', 'pump2Run')],
    [162, trend('Level trend', 'level', { format: '0.0' })],
    [56, link('Pump details', 'pumps'), link('Tank and valves', 'tank')],
]);

const pumps = screen('pumps', 'Pumps', [
    [28, heading('Pump 1'), heading('Pump 2')],
    [72, toggle('Run pump 1', 'pump1Run'), toggle('Run pump 2', 'pump2Run')],
    [68, lamp('Motor 1', 'pump1Running'), lamp('Motor 2', 'pump2Running')],
    [
        124,
        gauge('Temperature 1', 'pump1Temperature', TEMPERATURE),
        gauge('Temperature 2', 'pump2Temperature', TEMPERATURE),
    ],
    [28, heading('Both pumps')],
    [64, input('Pump speed', 'speedSetpoint', { format: '0', min: 30, max: 100 })],
    [120, gauge('Discharge pressure', 'pressure', { format: '0.00', min: 0, max: 8 })],
    [64, lamp('Trip', 'tripped'), button('Reset trip', 'resetTrip', { action: 'pulse' })],
]);

const tank = screen('tank', 'Tank', [
    [190, trend('Tank level', 'level', LEVEL)],
    [
        84,
        input('Level set-point', 'levelSetpoint', { format: '0', min: 10, max: 90 }),
        display('Pumped volume', 'pumpedVolume', { format: '0.0' }),
    ],
    [60, button('Drain tank', 'drain', { action: 'hold' }), button('Reset volume', 'resetVolume', { action: 'set' })],
    [28, heading('Inlet'), heading('Outlet')],
    [76, toggle('Inlet valve', 'inletOpen'), toggle('Outlet valve', 'outletOpen', { critical: true })],
    [68, lamp('Inlet is open', 'inletIsOpen'), lamp('Outlet is open', 'outletIsOpen')],
    [72, display('Inflow', 'inflow', { format: '0.0' }), display('Outflow', 'outflow', { format: '0.0' })],
]);

export const SCREENS = [overview, pumps, tank].map((each, order) => ({ ...each, order }));
