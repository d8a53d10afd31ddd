import { DATA_TYPES } from '@lineside/core/project/dataTypes.js';
import { WORD_ORDERS } from '@lineside/core/protocols/modbus/options.js';
import { NUMBER_TYPES } from '@lineside/core/protocols/shared/numberTypes.js';

export function spansRegisters(dataType) {
    return NUMBER_TYPES[dataType]?.bytes > 2;
}

/** What a person can say an unknown type is: "uint16", or for Modbus also "float32 CDAB". */
export const TYPE_CHOICES = [
    ...DATA_TYPES,
    ...DATA_TYPES.filter(spansRegisters).flatMap((type) => WORD_ORDERS.map((order) => `${type} ${order}`)),
];

export function fieldsOfTypeChoice(choice) {
    const [dataType, wordOrder] = choice.split(' ');
    return { dataType, wordOrder };
}

/** Whether an entry's value depends on the word order that its device is set to. */
export function takesDeviceWordOrder({ source, tag }) {
    return source.protocol === 'modbus' && spansRegisters(tag.dataType) && !tag.wordOrder;
}
