export const dhikr = {} as const;
