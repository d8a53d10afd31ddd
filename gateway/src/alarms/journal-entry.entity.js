import { EntitySchema } from 'typeorm';

/** An alarm event as it stands, with the number of its latest change. */
export const JournalEntry = new EntitySchema({
    name: 'JournalEntry',
    tableName: 'journal_entry',
    columns: {
        id: { type: 'text', primary: true },
        change: { type: 'integer' },
        state: { type: 'text' },
        event: { type: 'simple-json' },
    },
    indices: [{ name: 'journal_entry_change', columns: ['change'] }],
});
