export const GENERATED_ID = { type: 'uuid', primary: true, generated: 'uuid' };
export const UUID = { type: 'uuid' };
export const TEXT = { type: 'text' };
export const TIME = { type: 'timestamptz' };
export const FLAG = { type: 'boolean', default: false };

export function optional(column) {
    return { ...column, nullable: true };
}

export function unique(column) {
    return { ...column, unique: true };
}

export function primary(column) {
    return { ...column, primary: true };
}

/** The row is deleted with its target. The relation `person` is stored in the column `personId`. */
export function belongsTo(target) {
    return { type: 'many-to-one', target, onDelete: 'CASCADE' };
}
