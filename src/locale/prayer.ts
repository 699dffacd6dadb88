export const prayer = {} as const;
