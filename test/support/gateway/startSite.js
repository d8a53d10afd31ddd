import { startGatewayServerFake } from '../../fakes/gatewayServerFake.js';
import { startPhone } from './headlessPhone.js';
import { RawPhone } from './RawPhone.js';
import { SKID_TAGS, skidFileText, startSkidPlc } from './skid.js';
import { startGateway } from './startGateway.js';
import { startProxy } from './startProxy.js';

/**
 * The skid's PLC fake behind a real gateway that is enrolled, runs the project and has Remote control on. Its server is
 * a fake, unless `enrolment` is or promises `{ serverUrl, code }` of a real one. `parts` replace parts of the project.
 */
export async function startSite({ parts, settings, enrolment } = {}) {
    const server = enrolment ? null : await startGatewayServerFake();
    const plc = await startSkidPlc();
    const gateway = await startGateway({ settings: { POLL_MS: 300, ...settings } });
    await gateway.manager.install(await skidFileText(plc, parts));
    await gateway.manager.enrol((await enrolment) ?? { serverUrl: server.url, code: server.code });
    await gateway.manager.setRemoteControl(true);
    const connection = await gateway.manager.connection();
    const cleanUps = [];

    const site = {
        server,
        plc,
        gateway,
        connection,

        /** A headless phone on the LAN that watches every tag of the skid. `via` changes its connection. */
        async phone({ role = 'operator', session = server.session(role), via, ...options } = {}) {
            const own = { ...connection, relayId: null, ...via };
            const phone = await startPhone({ connection: own, session, watch: SKID_TAGS, ...options });
            cleanUps.push(() => phone.link.stop());
            return phone;
        },
        async rawPhone({ role = 'operator', session = server.session(role), ...options } = {}) {
            const ticket = await session.ticket(gateway.fingerprint);
            const phone = await RawPhone.open({ port: gateway.port, ticket, ...options });
            cleanUps.push(() => phone.socket.terminate());
            return phone;
        },
        /** A faulty network in front of the gateway, or of another port. */
        async proxy(port = gateway.port) {
            const proxy = await startProxy(port);
            cleanUps.push(() => proxy.stop());
            return proxy;
        },
        /** Ends the phones and proxies, so that the next test can use the same gateway. */
        hangUp: () => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())),
        async stop() {
            await site.hangUp();
            await gateway.stop();
            await Promise.all([plc.stop(), server?.stop()]);
        },
    };
    return site;
}
