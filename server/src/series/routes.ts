import type { Routes } from '../http/api';

export const seriesRoutes: Routes = () => {};
