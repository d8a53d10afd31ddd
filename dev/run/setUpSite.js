import { Person } from '@lineside/test/support/server/Person.js';
import { MEMBERS, OWNER } from '../logins.js';
import { DevError } from './DevError.js';

const GATEWAY_NAME = 'Pump station gateway';

async function signInOwner({ url, setupLink }) {
    const owner = new Person(url, OWNER);
    if (setupLink) {
        await owner.follow(setupLink);
        return owner;
    }
    try {
        await owner.signIn();
    } catch (cause) {
        const advice = 'If its password was changed, start over with: npm run dev -- --reset';
        throw new DevError(`${OWNER.email} cannot sign in. ${cause.message}\n${advice}`, { cause });
    }
    return owner;
}

async function findGateway(owner) {
    const { document } = await owner.browser.open('/');
    const card = document.querySelectorAll('a.card').find((link) => link.querySelector('h2').text === GATEWAY_NAME);
    const path = card?.getAttribute('href');
    return path && { path, id: path.split('/').at(-1) };
}

async function addMissingMembers(owner, gateway) {
    const { document } = await owner.browser.open(`${gateway.path}/members`);
    // The list after this one holds the invitations that are still open.
    const listed = document
        .querySelector('main ul')
        .querySelectorAll('p.hint')
        .map(({ text }) => text);
    for (const member of MEMBERS.filter(({ email }) => !listed.includes(email))) {
        await owner.addMember(gateway, member.role, member);
    }
}

/**
 * Does on the server's and the Manager's pages what a person would. It starts from whatever is there already, so it
 * also mends a start that was cut short, a deleted database or a deleted data folder.
 */
export async function setUpSite({ server, manager, projectText }) {
    const owner = await signInOwner(server);
    const gateway = (await findGateway(owner)) ?? (await owner.addGateway(GATEWAY_NAME));
    await owner.grantPro(gateway);
    await addMissingMembers(owner, gateway);

    // Either side may have forgotten the other. Enrolling again keeps the gateway's key and its relay ID.
    await manager.enrol({ serverUrl: server.url, code: await owner.makeEnrolmentCode(gateway) });
    const hasProject = (await manager.fetch('/project/file')).ok;
    if (!hasProject) {
        await manager.install(projectText);
    }
    await manager.setRemoteControl(true);
}
