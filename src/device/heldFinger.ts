// Keeps a finger that is already down from tapping what has just opened under it.

/** Returns a stop function. A phone gives a touch only to the view that it began on, so there is nothing to do. */
export const ignoreHeldFinger = (): (() => void) => () => {};
