/** Every route file. Only Metro provides `require.context`, so tests replace this module. */
export const routeContext = require.context('./app');
