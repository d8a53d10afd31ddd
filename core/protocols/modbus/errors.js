import { defineErrors } from '../../errors.js';

export const MODBUS_ERRORS = {
    modbusUnitIdInvalid: 'Enter a unit ID from 0 to 247, or 255.',
    modbusAreaMissing: 'Choose the area: coil, discrete input, input register or holding register.',
    modbusAddressInvalid:
        'This is not a Modbus address. Write a reference such as 40001, a bit such as 40001.3, or a wire offset such as @800.',
    modbusAddressAmbiguous:
        '{{number}} can be read two ways. Write {{reference}} if the manual counts from 1, or @{{number}} if it counts from 0.',
    modbusReferenceZero: 'References count from 1. Write {{reference}} or @0 for the first one.',
    modbusAreaDiffers:
        'References in this tag’s area start at {{reference}}. Change the area, or write @{{number}} if this is a wire offset.',
    modbusAddressTooHigh: 'This value would end past wire offset 65535, the last in Modbus. Check the address.',
    modbusAreaHoldsBits: 'A coil or discrete input is one bit. Use the type bool, with no bit number.',
    modbusBitMissing: 'Name a bit from 0 to 15, as in 40001.3, or use uint16 for the whole register.',
    modbusBitNeedsBool: 'This address names one bit. Use the type bool, or leave the bit number out.',
    modbusLengthMissing: 'Give the length of this text, in characters.',
    modbusTextTooLong: 'One request carries at most {{limit}} characters of this text. Shorten the tag’s length.',

    modbusFunctionUnsupported: 'The device does not offer function {{functionCode}}. Check the tag’s area.',
    modbusSingleWriteUnsupported:
        'The device does not offer function 6. Turn on alwaysWriteMultiple for it in the designer.',
    modbusMaskWriteUnsupported:
        'The device cannot write part of a register (function 22), so nothing was written. Use a coil or the whole register.',
    modbusAddressRefused:
        'The device does not offer this address (exception 2). Check it, and whether the manual counts from 0 or 1.',
    modbusValueRefused:
        'The device refused this value or its size (exception 3). Check the range and type in its manual.',
    modbusDeviceBusy: 'The device is busy (exception {{exception}}). Try again shortly.',
    modbusDeviceFailed: 'The device reported a fault (exception {{exception}}). Check its diagnostics.',
    modbusReplyWrongSize: 'The device sent more or less data than was asked for. Check the address and type.',
    modbusUnitSilent:
        'Unit {{unitId}} does not answer. Check its power, its wiring and the unit ID. Many devices need 1 or 255.',
    modbusUnitUnreachable:
        'The bridge cannot reach unit {{unitId}} (exception {{exception}}). Check the unit ID, its power and its wiring.',
};

export const modbusError = defineErrors(MODBUS_ERRORS);
