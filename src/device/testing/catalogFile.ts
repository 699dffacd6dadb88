// The catalog's file in memory. It outlives a store, as the real one outlives a restart.
export const catalogFile: { text?: string } = {};

export const readCatalogFile = async () => catalogFile.text;

export const writeCatalogFile = async (text: string) => void (catalogFile.text = text);
