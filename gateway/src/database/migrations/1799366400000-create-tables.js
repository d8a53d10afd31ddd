const STATEMENTS = [
    'CREATE TABLE "stored_value" ("name" text PRIMARY KEY NOT NULL, "json" text NOT NULL)',
    `CREATE TABLE "journal_entry" (
        "id" text PRIMARY KEY NOT NULL,
        "change" integer NOT NULL,
        "state" text NOT NULL,
        "event" text NOT NULL
    )`,
    'CREATE INDEX "journal_entry_change" ON "journal_entry" ("change")',
    `CREATE TABLE "notice" ("number" integer PRIMARY KEY AUTOINCREMENT NOT NULL,
        "alarmId" text NOT NULL,
        "severity" text NOT NULL,
        "text" text NOT NULL,
        "isAcknowledged" boolean NOT NULL
    )`,
    `CREATE TABLE "audit_entry" (
        "number" integer PRIMARY KEY NOT NULL,
        "at" integer NOT NULL,
        "person" text NOT NULL,
        "email" text,
        "action" text NOT NULL,
        "subject" text NOT NULL,
        "oldValue" text,
        "newValue" text,
        "unit" text,
        "outcome" text NOT NULL,
        "reason" text
    )`,
];

export class CreateTables1799366400000 {
    async up(queryRunner) {
        for (const statement of STATEMENTS) {
            await queryRunner.query(statement);
        }
    }

    async down(queryRunner) {
        for (const table of ['audit_entry', 'notice', 'journal_entry', 'stored_value']) {
            await queryRunner.query(`DROP TABLE "${table}"`);
        }
    }
}
