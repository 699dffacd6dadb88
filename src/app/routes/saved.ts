import type { Routes } from './route';

export const savedRoutes: Routes = {};
