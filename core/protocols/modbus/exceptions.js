import { MASK_WRITE_REGISTER, WRITE_REGISTER } from './codec.js';
import { modbusError } from './errors.js';

// Modbus Application Protocol 1.1b3, 7.
export const EXCEPTIONS = {
    illegalFunction: 0x01,
    illegalAddress: 0x02,
    illegalValue: 0x03,
    deviceFailure: 0x04,
    acknowledge: 0x05,
    busy: 0x06,
    noPathToUnit: 0x0a,
    noReplyFromUnit: 0x0b,
};

const CODE_BY_EXCEPTION = {
    [EXCEPTIONS.illegalAddress]: 'modbusAddressRefused',
    [EXCEPTIONS.illegalValue]: 'modbusValueRefused',
    [EXCEPTIONS.acknowledge]: 'modbusDeviceBusy',
    [EXCEPTIONS.busy]: 'modbusDeviceBusy',
    [EXCEPTIONS.noPathToUnit]: 'modbusUnitUnreachable',
    [EXCEPTIONS.noReplyFromUnit]: 'modbusUnitUnreachable',
};

const CODE_BY_MISSING_FUNCTION = {
    [WRITE_REGISTER]: 'modbusSingleWriteUnsupported',
    [MASK_WRITE_REGISTER]: 'modbusMaskWriteUnsupported',
};

export function errorOfException({ exception, functionCode, unitId }) {
    const code =
        exception === EXCEPTIONS.illegalFunction
            ? (CODE_BY_MISSING_FUNCTION[functionCode] ?? 'modbusFunctionUnsupported')
            : (CODE_BY_EXCEPTION[exception] ?? 'modbusDeviceFailed');
    return modbusError(code, { exception, functionCode, unitId });
}
