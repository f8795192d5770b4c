/** For a query that reads the device, not the server: it runs offline and stays out of AsyncStorage. */
export const LOCAL_QUERY_OPTIONS = { networkMode: 'always', meta: { isPersisted: false } } as const;
