import type { AppStore } from '../../state/types';

export function startListening(_store: AppStore): void {}
