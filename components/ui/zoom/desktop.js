/** Phones have no wheel or keys to listen to; the browser's twin does. */
export const listenToDesktop = () => undefined;
