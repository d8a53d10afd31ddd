/** For each kind: whether it needs a tag, which sorts of tag it takes, and whether it writes to it. */
export const ELEMENT_KINDS = {
    label: { needsTag: false, takes: ['string', 'number'], writes: false },
    numericDisplay: { needsTag: true, takes: ['number'], writes: false },
    numericInput: { needsTag: true, takes: ['number'], writes: true },
    switch: { needsTag: true, takes: ['bool', 'number'], writes: true },
    pushButton: { needsTag: true, takes: ['bool', 'number'], writes: true },
    lamp: { needsTag: true, takes: ['bool', 'number'], writes: false },
    barGauge: { needsTag: true, takes: ['number'], writes: false },
    trend: { needsTag: true, takes: ['number'], writes: false },
    navigationButton: { needsTag: false, takes: [], writes: false },
};

export const BUTTON_ACTIONS = ['pulse', 'set', 'hold'];
