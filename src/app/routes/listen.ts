import type { Routes } from './route';

export const listenRoutes: Routes = {};
