// Metro builds this list. It is named here, not left to expo-router's own entry, so that any entry can render the app.
export const ROUTES = require.context('./app', true, /\.jsx?$/);
