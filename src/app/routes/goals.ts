import type { Routes } from './route';

export const goalsRoutes: Routes = {};
