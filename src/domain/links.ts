// The URL scheme through which notifications and widgets open a screen.
export const LINK_PREFIX = 'kuranivaktija://';
