// In the browser the address bar is the only source of links.
import type * as phone from './openedLinks';

export const openedLinks: typeof phone.openedLinks = {};
