import { createServerApi } from '../../../services/serverApi';
import { Account } from '../../account/services/Account';
import { SignIn } from '../../account/services/SignIn';
import { Pushes } from '../../push/services/Pushes';
import { startRounds } from './startRounds';
import { Tickets } from './Tickets';

/** Remote mode's share of the runtime. While nobody has signed in, it sends nothing anywhere. */
export function createRemoteMode({ services, settings, database, connections }) {
    const api = createServerApi(services);
    const account = new Account({ services, api, settings });
    const pushService = services.createPushService({ services, api, account, connections, settings });
    return {
        api,
        account,
        signIn: new SignIn({ services, api, account }),
        tickets: new Tickets({ services, api, account, connections }),
        pushes: new Pushes({ services, pushService, database, connections, settings }),
    };
}

/** Keeps the phone and the server in step, once the connections are loaded. Returns the function that stops it. */
export function startRemoteMode({ services, account, tickets, pushes, connections, links }) {
    function handleSessionChange() {
        const remote = connections.store.getState().connections.filter(({ mode }) => mode === 'remote');
        remote.forEach(({ id }) => links.reconnect(id));
        Promise.allSettled([account.refreshProfile(), pushes.sync()]);
    }

    // Whatever fails is tried again in the next round.
    const round = () =>
        Promise.allSettled([account.sendOwedSignOuts(), account.refreshProfile(), tickets.renewDue(), pushes.sync()]);

    const stops = [
        account.onSessionChange(handleSessionChange),
        pushes.start(),
        startRounds(services.platform.clock, round),
    ];
    return () => stops.forEach((stop) => stop());
}
