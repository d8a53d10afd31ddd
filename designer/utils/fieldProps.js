import { FIELD_NAMES } from '../constants/fieldNames';

export function controlIdOf(itemId, field) {
    return `${itemId}.${field}`;
}

/**
 * Ties controls to an item's fields: `const field = fieldsOf(…)`, then `<TextInput {...field('name')} />`. A field
 * that is empty, and may be, shows what it has in `defaults`.
 */
export function fieldsOf(item, faults, onChange, defaults = {}) {
    return (field) => ({
        id: controlIdOf(item.id, field),
        label: FIELD_NAMES[field],
        value: item[field],
        fallback: faults[field] ? undefined : defaults[field],
        error: faults[field],
        onChange: (value) => onChange({ [field]: value }),
    });
}
