import { Refusal } from './refusal.js';

/** A pipe that gives the handler what the schema makes of a body or a parameter. */
export function parsedBy(schema, refuse = () => new Refusal('requestNotUnderstood')) {
    return {
        transform(value) {
            const { success, data } = schema.safeParse(value);
            if (!success) {
                throw refuse();
            }
            return data;
        },
    };
}

export function bearerTokenOf(request) {
    return /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}
