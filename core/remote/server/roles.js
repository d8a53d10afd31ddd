/** Each role may do all that the ones before it may. */
export const ROLES = ['viewer', 'operator', 'admin'];

/** Writing values and acknowledging alarms. */
export function mayOperate(role) {
    return role === 'operator' || role === 'admin';
}
