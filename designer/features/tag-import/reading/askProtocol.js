import { PROTOCOL_CHOICES } from '../../../constants/choices.js';
import { FileRefusal } from './errors.js';
import { isMost } from './table.js';

// Only telling forms. K0001 and D100 are valid Logix names, but more often another maker's addresses.
const TELLING_ADDRESSES = {
    s7: /^%?(DB\d+[.,]|[MIEQAV](X?\d+\.\d|(B|W|D|BYTE|D?WORD|D?INT|REAL)\d))/i,
    modbus: /^([0134]\d{4,5}\b|@\d)/,
    opcua: /^(nsu?|[isgb])=/,
    logix: /^(Program:|[a-z_]\w*(\[[\d,]+\])?\.[a-z_])/i,
};

/** The protocol of a list that does not name one. */
export function askProtocol(records, reading) {
    const addresses = records.map(({ address }) => address).filter(Boolean);
    if (addresses.length === 0) {
        throw new FileRefusal('No row of the file has an address. Fill in that column.');
    }
    const evident = Object.keys(TELLING_ADDRESSES).find((protocol) =>
        isMost(addresses, (address) => TELLING_ADDRESSES[protocol].test(address)),
    );
    const label = `Which protocol has addresses such as “${addresses[0]}”?`;
    return reading.ask({ id: 'protocol', label, options: PROTOCOL_CHOICES }, evident);
}
