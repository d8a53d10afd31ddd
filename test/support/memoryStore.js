/** A plant's store in memory. Set `isFull` to make every save fail. */
export function createMemoryStore() {
    const store = {
        events: new Map(),
        transactions: [],
        owedReleases: [],
        isFull: false,
        loadOpenAlarms: async () => [...store.events.values()].filter((event) => event.state !== 'closed'),
        async saveAlarms(events) {
            failIfFull();
            store.transactions.push(events);
            events.forEach((event) => store.events.set(event.id, event));
        },
        loadOwedReleases: async () => store.owedReleases,
        async saveOwedReleases(list) {
            failIfFull();
            store.owedReleases = list;
        },
    };

    function failIfFull() {
        if (store.isFull) {
            throw new Error('The disk is full.');
        }
    }

    return store;
}
