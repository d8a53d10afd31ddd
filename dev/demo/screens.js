const ROW_HEIGHT = 110;

function screen(id, name, order, elements) {
    const place = (element, row) => ({
        id: `${id}-${row}`,
        x: 20,
        y: 20 + row * ROW_HEIGHT,
        w: 350,
        h: 100,
        ...element,
    });
    return { id, name, order, width: 390, height: 700, elements: elements.map(place) };
}

export const SCREENS = [
    screen('overview', 'Overview', 0, [
        { kind: 'label', tagId: 'status', label: 'Status' },
        { kind: 'barGauge', tagId: 'level', label: 'Tank level', format: '0.0', min: 0, max: 100 },
        { kind: 'trend', tagId: 'outflow', label: 'Outflow', format: '0.0' },
        { kind: 'numericDisplay', tagId: 'pump1Temperature', label: 'Pump 1 temperature', format: '0.0' },
        { kind: 'navigationButton', targetScreenId: 'pumps', label: 'Pumps' },
    ]),
    screen('pumps', 'Pumps', 1, [
        { kind: 'switch', tagId: 'pump1Run', label: 'Pump 1' },
        { kind: 'lamp', tagId: 'pump1Running', label: 'Pump 1 running' },
        { kind: 'numericInput', tagId: 'speedSetpoint', label: 'Pump speed', min: 30, max: 100 },
        { kind: 'pushButton', tagId: 'resetTrip', label: 'Reset trip' },
        { kind: 'navigationButton', targetScreenId: 'overview', label: 'Overview' },
    ]),
];
