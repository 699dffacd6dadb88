import type { Routes } from './route';

export const searchRoutes: Routes = {};
