import type { Routes } from './route';

export const remindersRoutes: Routes = {};
