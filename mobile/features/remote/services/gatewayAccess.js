/** What a `GatewayConnection` or a short visit needs to get into a connection's gateway. */
export function gatewayAccess(connection, { services, api, account, tickets }) {
    return {
        connection,
        platform: services.platform,
        getTicket: ({ renew }) => tickets.get(connection.certFingerprint, { renew }),
        getRelayWay: () => account.withSession((session) => api.relayWay(session, connection.relayId)),
    };
}
