/** False for a screen on which somebody may be running or setting up a direct connection. */
export function mayBeCoveredBySignIn({ pathname, params }, connections) {
    const directIds = connections.filter(({ mode }) => mode === 'direct').map(({ id }) => id);
    if (params.connectionId) {
        return !directIds.includes(params.connectionId);
    }
    const exceptions = {
        // A launch passes through here on its way to the last used Runner.
        '/': connections.length === 0,
        '/alarms': directIds.length === 0,
        '/connection-editor': params.mode === 'remote',
        '/panel-settings': false,
    };
    return exceptions[pathname] ?? true;
}
