import { LINK_ERRORS } from './link/errors.js';
import { PROJECT_ERRORS } from './project/errors.js';
import { LOGIX_ERRORS } from './protocols/logix/errors.js';
import { MODBUS_ERRORS } from './protocols/modbus/errors.js';
import { OPCUA_ERRORS } from './protocols/opcua/errors.js';
import { S7_ERRORS } from './protocols/s7/errors.js';
import { WIRE_ERRORS } from './protocols/shared/errors.js';
import { REMOTE_ERRORS } from './remote/errors.js';
import { SERVER_ERRORS } from './remote/server/errors.js';

/** The English sentence of every error code. */
export const ERROR_SENTENCES = {
    ...PROJECT_ERRORS,
    ...LINK_ERRORS,
    ...WIRE_ERRORS,
    ...MODBUS_ERRORS,
    ...S7_ERRORS,
    ...LOGIX_ERRORS,
    ...OPCUA_ERRORS,
    ...REMOTE_ERRORS,
    ...SERVER_ERRORS,
};
