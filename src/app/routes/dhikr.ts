import type { Routes } from './route';

export const dhikrRoutes: Routes = {};
