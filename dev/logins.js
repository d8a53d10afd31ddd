import { ROLES } from '@lineside/core/remote/server/roles.js';

export const PASSWORD = 'pump-station';

function loginFor(role) {
    return { role, name: role[0].toUpperCase() + role.slice(1), email: `${role}@lineside.test`, password: PASSWORD };
}

/** Owns the development server: grants licences and makes password-reset links. */
export const OWNER = loginFor('owner');

/** One member of the demo's gateway for each role. */
export const MEMBERS = ROLES.map(loginFor);
