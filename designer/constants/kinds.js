/** Each kind of element: its name, its size when new, and the fields that change how it looks or acts. */
export const KINDS = {
    label: { name: 'Label', w: 170, h: 30, fields: ['tagId', 'label', 'format'] },
    numericDisplay: { name: 'Numeric display', w: 170, h: 90, fields: ['tagId', 'label', 'format'] },
    numericInput: {
        name: 'Numeric input',
        w: 170,
        h: 90,
        fields: ['tagId', 'label', 'format', 'min', 'max', 'critical'],
    },
    switch: { name: 'Switch', w: 170, h: 80, fields: ['tagId', 'label', 'onValue', 'offValue', 'critical'] },
    pushButton: {
        name: 'Push button',
        w: 170,
        h: 60,
        fields: ['tagId', 'label', 'action', 'onValue', 'offValue', 'critical'],
    },
    lamp: { name: 'Lamp', w: 170, h: 80, fields: ['tagId', 'label', 'onValue', 'offValue'] },
    barGauge: { name: 'Bar gauge', w: 350, h: 120, fields: ['tagId', 'label', 'format', 'min', 'max'] },
    trend: { name: 'Trend', w: 350, h: 190, fields: ['tagId', 'label', 'format', 'min', 'max'] },
    navigationButton: { name: 'Navigation button', w: 170, h: 60, fields: ['targetScreenId', 'label'] },
};
