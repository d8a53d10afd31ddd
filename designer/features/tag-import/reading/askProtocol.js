import { PROTOCOLS } from '@lineside/core/protocols/protocols.js';
import { isMost } from './table.js';

// Only telling forms. K0001 and D100 are valid Logix names, but more often another maker's addresses.
const TELLING_ADDRESSES = {
    s7: /^%?(DB\d+[.,]|[MIEQAV](X?\d+\.\d|(B|W|D|BYTE|D?WORD|D?INT|REAL)\d))/i,
    modbus: /^([0134]\d{4,5}\b|@\d)/,
    opcua: /^(nsu?|[isgb])=/,
    logix: /^(Program:|[a-z_]\w*(\[[\d,]+\])?\.[a-z_])/i,
};

const QUESTION = {
    id: 'protocol',
    label: 'Which protocol are these addresses for?',
    options: Object.entries(PROTOCOLS).map(([value, { name }]) => ({ value, label: name })),
};

/** The protocol of a list that does not name one. */
export function askProtocol(records, reading) {
    const addresses = records.map(({ address }) => address).filter(Boolean);
    const evident = Object.keys(TELLING_ADDRESSES).find((protocol) =>
        isMost(addresses, (address) => TELLING_ADDRESSES[protocol].test(address)),
    );
    return reading.ask(QUESTION, evident);
}
