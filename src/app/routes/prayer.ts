import type { Routes } from './route';

export const prayerRoutes: Routes = {};
