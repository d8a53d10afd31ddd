import { EntitySchema } from 'typeorm';

export const AuditEntry = new EntitySchema({
    name: 'AuditEntry',
    tableName: 'audit_entry',
    columns: {
        number: { type: 'integer', primary: true },
        at: { type: 'integer' },
        person: { type: 'text' },
        email: { type: 'text', nullable: true },
        action: { type: 'text' },
        subject: { type: 'text' },
        oldValue: { type: 'simple-json', nullable: true },
        newValue: { type: 'simple-json', nullable: true },
        unit: { type: 'text', nullable: true },
        outcome: { type: 'text' },
        reason: { type: 'text', nullable: true },
    },
});
