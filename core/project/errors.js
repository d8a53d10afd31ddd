import { defineErrors } from '../errors.js';

export const PROJECT_ERRORS = {
    fileTooLarge: 'The file is larger than {{limit}} MB, the most that a project can be.',
    fileNotJson: 'This is not a Lineside project. Choose a .lineside.json file from the designer, saved as UTF-8.',
    fileCutOrEdited: 'The file is incomplete or was damaged by editing. Save it again from the designer.',
    newerFormat: 'The project is in format {{format}}, which needs a newer version of Lineside.',
    checksumMismatch:
        'The checksum does not match, so the file was changed after it was saved. Open it in the designer and save it again.',

    fieldMissing: 'This is missing.',
    fieldNotText: 'This must be text.',
    fieldNotNumber: 'This must be a number.',
    fieldNotWholeNumber: 'This must be a whole number.',
    fieldNotOneOf: 'This must be one of: {{choices}}.',
    fieldInvalid: 'This is not in the expected form.',
    textTooLong: 'This can have at most {{limit}} characters.',
    numberTooSmall: 'This must be at least {{limit}}.',
    numberTooLarge: 'This must be at most {{limit}}.',
    listEmpty: 'At least one is needed.',
    listTooLong: 'There can be at most {{limit}}.',

    idRepeated: 'This id is used twice.',
    hostInvalid: 'Enter an IP address or a host name, without a port.',
    deviceMissing: 'Choose one of the project’s devices.',
    tagMissing: 'Choose one of the project’s tags.',
    screenMissing: 'Choose one of the project’s screens.',
    scaleZero: 'The scale cannot be 0.',
    minAboveMax: 'The minimum is above the maximum.',
    areaNotOther: 'Only Modbus tags have an area. Use “other”.',
    areaReadOnly: '{{name}} is read-only: discrete inputs and input registers cannot be written.',
    tagReadOnly: '{{name}} is read-only: it is not marked as writable.',
    tagTypeUnsuited: '{{name}} is {{dataType}}, which cannot be used here.',
    onEqualsOff: 'The on and off values are the same.',
    criticalHold: 'A critical button cannot be held. Use pulse or set.',

    severalDevices:
        'This project has {{devices}} devices, and a direct connection reaches one. Run it through a gateway.',
    protocolDiffers: 'This project is for {{projectProtocol}}, but the connection uses {{connectionProtocol}}.',

    notANumber: 'Enter a number.',
    notOnOrOff: 'The value must be on or off.',
    notText: 'The value must be text.',
    outOfRange: 'Enter a value from {{min}} to {{max}}.',
    belowMinimum: 'Enter a value of at least {{min}}.',
    aboveMaximum: 'Enter a value of at most {{max}}.',
    doesNotFit: '{{value}} does not fit this tag ({{dataType}}), which holds {{min}} to {{max}}.',
    valueNotFinite: 'The device holds no valid number here.',
    valueNotExact: 'The number is too large to show exactly.',
};

export const projectError = defineErrors(PROJECT_ERRORS);
