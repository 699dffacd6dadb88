import type { AppStore } from '../../state/types';

export function startWidgets(_store: AppStore): void {}
