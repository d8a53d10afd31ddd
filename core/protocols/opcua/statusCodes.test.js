import { opcua } from '@lineside/test/fakes/opcuaLibrary.js';
import { STATUS_NAMES, statusName, writeError } from './statusCodes.js';

const statusOf = (name) => opcua.StatusCodes[name].value;

test('every status has the name that node-opcua gives it', () => {
    const names = Object.values(STATUS_NAMES);

    expect(names.map((name) => statusName(statusOf(name)))).toEqual(names);
});

test('a status without a name here is shown as its number', () => {
    expect(statusName(0x80af0400)).toBe('0x80AF0000');
});

test.each(['BadTimeout', 'BadCommunicationError', 'Uncertain'])(
    'a write answered with %s may have been applied',
    (name) => {
        expect(writeError(statusOf(name)).code).toBe('timeout');
    },
);
