import { defineErrors } from '../../errors.js';

export const S7_ERRORS = {
    s7AddressInvalid: 'This is not an S7 address. Write it like DB1.DBD4, DB1.DBX0.1, MW10 or I0.0.',
    s7AreaUnsupported:
        'Timers, counters and peripheral addresses cannot be used. Copy the value to a data block in the PLC program.',
    s7BlockNumberInvalid: 'Data blocks are numbered from 1 to 65535. Correct the block number.',
    s7BitNumberInvalid: 'Bits are numbered from 0 to 7. Correct the number after the last dot.',
    s7OffsetTooLarge: 'The value would end past byte 65535. Correct the byte number.',
    s7AddressUnsuited: 'This address does not fit {{dataType}}. Use {{suggestion}}, or change the type.',
    s7StringLengthInvalid: 'An S7 STRING has at most 254 characters. Lower the length.',
    s7TsapMissing: 'Enter both TSAPs, or leave both empty to use rack and slot.',

    s7SlotRefused:
        'The PLC refused rack {{rack}}, slot {{slot}}. An S7-1200 or S7-1500 is in slot 1, an S7-300 in slot 2, and a LOGO! needs TSAPs. If the slot is right, check that the PLC has a free connection.',
    s7TsapRefused:
        'The PLC refused local TSAP {{localTsap}} and remote TSAP {{remoteTsap}}. Compare them with the server connection set up in the PLC: its own TSAP is the remote one here. Check that no other device uses that connection.',
    s7PutGetOff:
        'The PLC does not allow this access. In TIA Portal, open the CPU’s Protection & Security, turn on “Permit access with PUT/GET communication from remote partner”, and download it to the PLC.',
    s7BlockUnavailable:
        'DB{{dbNumber}} is optimised, missing or too short for this address. Check the address. In TIA Portal, turn off “Optimized block access” in the block’s attributes, and download the block.',
    s7AddressUnavailable: 'The PLC has no such address. Compare it with the PLC’s inputs, outputs and bit memory.',
    s7AccessDenied: 'The PLC denies access to this address. Check the protection of the CPU and of the block.',
    s7Refused: 'The PLC refused the request with error {{errorCode}}. Look at its diagnostics buffer.',

    s7NotAString: 'The PLC holds no STRING at this address. Use the offset that the data block shows for the STRING.',
    s7TextTooLong: 'The STRING in the PLC holds at most {{limit}} characters. Shorten the text.',
    s7TextExceedsRequest: 'This PLC takes at most {{limit}} characters in one write. Shorten the text.',
};

// None of these stops the retries: each is mended at the PLC, and the link should then return by itself.
export const s7Error = defineErrors(S7_ERRORS);

/** A TSAP or an error code as manuals print it. */
export function hexWord(number) {
    return `0x${number.toString(16).toUpperCase().padStart(4, '0')}`;
}
