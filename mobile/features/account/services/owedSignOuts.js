import { secureRecord } from '../../../services/secureRecord';
import { createQueue } from '../../../utils/createQueue';

// As many as always fit the secure store's 2 KB.
const MOST_KEPT = 5;

/** Sessions that have ended on this phone. Until its server hears of it, each one would go on getting pushes. */
export function createOwedSignOuts({ secureStore, api }) {
    const record = secureRecord(secureStore, 'owedSignOuts');
    const enqueue = createQueue();
    const load = async () => (await record.load()) ?? [];

    function change(revise) {
        return enqueue(async () => {
            const sessions = revise(await load());
            await (sessions.length > 0 ? record.save(sessions) : record.remove());
        });
    }

    async function sendOne(session) {
        try {
            await api.signOut(session);
        } catch (error) {
            if (error.code !== 'signedOut') {
                throw error;
            }
        }
        await change((sessions) => sessions.filter(({ token }) => token !== session.token));
    }

    return {
        add: ({ serverUrl, token }) => change((sessions) => [...sessions, { serverUrl, token }].slice(-MOST_KEPT)),
        /** Never rejects: one that cannot be sent stays owed. */
        send: async () => Promise.allSettled((await load()).map(sendOne)),
    };
}
