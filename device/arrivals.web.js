/** Nothing can be shared into a browser tab. */
export const arrivals = { watch: () => () => {}, collect: async () => {} };
