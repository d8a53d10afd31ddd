import { elementSchema } from '@lineside/core/project/schema.js';

/** The props of a SampleElement that belongs to no project, from an element's fields and a `unit`. */
export function showpiece({ unit = '', ...fields }) {
    const element = elementSchema.parse({ id: fields.kind, x: 0, y: 0, ...fields });
    const tag = { dataType: 'float64', writable: true, scale: 1, offset: 0, unit };
    return { element, tag: element.kind === 'label' ? undefined : tag, width: element.w, height: element.h };
}
