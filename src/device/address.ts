// The browser's address bar. A phone has none.
export function showAddress(_path: string, _query: Record<string, string | undefined>): void {}
