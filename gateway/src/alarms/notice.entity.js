import { EntitySchema } from 'typeorm';

/** What the server has yet to hear of an alarm, in order to push it or to stop repeating it. */
export const Notice = new EntitySchema({
    name: 'Notice',
    tableName: 'notice',
    columns: {
        number: { type: 'integer', primary: true, generated: 'increment' },
        alarmId: { type: 'text' },
        severity: { type: 'text' },
        text: { type: 'text' },
        isAcknowledged: { type: 'boolean' },
    },
});
