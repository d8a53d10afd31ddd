import { defineErrors } from '../../errors.js';

export const LOGIX_ERRORS = {
    logixAddressInvalid:
        'Write the tag as Studio 5000 shows it, such as Motor.Speed, Counts[3], Buttons[2].4 or Program:Main.Count.',
    logixAddressIsFile:
        'This is a data file address of an SLC, MicroLogix or PLC-5. Use the name of a Logix or Micro800 tag.',
    logixAddressHasShortcut: 'Leave out {{shortcut}}. The address starts with the name of the tag.',
    logixAddressTooLong: 'The address is too long for one request. Give the tag an alias in the controller.',
    logixProgramWithoutTag: 'Add the tag after the program’s name, as in Program:Main.Count.',
    logixIndexInvalid: 'An array index is one to three whole numbers, as in Counts[3] or Grid[1,2].',
    logixBitInvalid: 'A bit number is from 0 to 63.',
    logixBitNotBool: 'This address names one bit, so the type must be bool.',
    logixPathInvalid:
        'Enter pairs of port and slot, such as 1,0 for the controller in slot 0. Leave it empty for a Micro800.',

    logixSessionRefused:
        'The device refused the EtherNet/IP session (status {{status}}). Check that it is a Logix controller or its Ethernet module.',
    logixWrongPath:
        'No controller answers on this path. Use 1 and the controller’s slot, such as 1,0. Leave it empty for a Micro800.',
    logixNotAController: 'The path leads to {{product}}, which is not a controller. Correct the slot in the path.',
    logixOutOfConnections:
        'The controller has no free connection. Close another panel or program, or share one through a gateway.',
    logixConnectionRefused:
        'The controller refused the connection (status {{status}}). Check the path and the controller’s security settings.',

    logixTagUnknown:
        'The controller has no such tag. Check the spelling, the scope (a program’s tag is written Program:Main.Flow), and that External Access is not None.',
    logixElementUnknown:
        'The controller has no such element or member. Check the index against the size of the array, the spelling and the scope.',
    logixBitMissing: 'The controller holds {{deviceType}} here, which has bits 0 to {{limit}}. Correct the address.',
    logixReadDenied:
        'The controller does not allow reading this tag. Set its External Access to Read Only or Read/Write.',
    logixWriteDenied:
        'The controller does not allow writing this tag. Set its External Access to Read/Write. Constants and safety tags cannot be written.',
    logixBusy: 'The controller cannot do this now. Wait for any download to finish, and check its key switch.',
    logixRefused: 'The controller refused the request (status {{status}}). Check the tag’s address and type.',
    logixValueTooLarge: 'This structure is too large to read. Address one of its members.',
    logixTypeChanged: 'The tag’s type has changed in the controller, so nothing was written. Check it in the designer.',
    logixNoMaskedWrite: 'The device cannot write a single bit of a word, so nothing was written. Use a BOOL tag.',
    logixTextLengthInvalid: 'The length stored in this string does not fit it. Check its LEN in the controller.',
    logixWriteTooLarge: 'This string type is too large to write in one request. Use a shorter string type.',
};

export const logixError = defineErrors(LOGIX_ERRORS);
