// A connection that a test can cut.
export const network = { offline: false };

export const isOffline = async () => network.offline;

export const useOffline = () => network.offline;
