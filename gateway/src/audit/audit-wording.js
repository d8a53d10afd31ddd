const ACTIONS = {
    write: 'Write',
    press: 'Press',
    release: 'Release',
    ack: 'Acknowledge',
    setting: 'Change setting',
    install: 'Install project',
    enrol: 'Enrol',
    trust: 'Trust certificate',
    login: 'Change login',
};

const OUTCOMES = {
    pending: { outcome: 'Under way', icon: 'clock', tone: '' },
    confirmed: { outcome: 'Confirmed', icon: 'circle-check', tone: 'good' },
    notConfirmed: { outcome: 'Not confirmed', icon: 'circle-alert', tone: 'error' },
    refused: { outcome: 'Refused', icon: 'ban', tone: 'warning' },
    unknown: { outcome: 'Unknown', icon: 'circle-alert', tone: 'error' },
    ordered: { outcome: 'Ordered', icon: 'check', tone: '' },
    done: { outcome: 'Done', icon: 'check', tone: '' },
};

export const ALARM_STATE_WORDS = {
    activeUnacked: 'Active',
    activeAcked: 'Acknowledged',
    clearedUnacked: 'Cleared',
    closed: 'Closed',
};

function valueInWords(value) {
    if (typeof value === 'boolean') {
        return value ? 'On' : 'Off';
    }
    return value;
}

/** An entry as the page and the export show it. Numbers stay numbers. */
export function inWords(entry) {
    return {
        ...entry,
        action: ACTIONS[entry.action],
        ...OUTCOMES[entry.outcome],
        oldValue: valueInWords(entry.oldValue),
        newValue: valueInWords(entry.newValue),
    };
}
