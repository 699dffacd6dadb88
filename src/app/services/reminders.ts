import type { AppStore } from '../../state/types';

export function startReminders(_store: AppStore): void {}
