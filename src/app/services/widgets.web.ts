// The browser has no widgets.
import type * as ios from './widgets';

export const startWidgets: typeof ios.startWidgets = () => undefined;
