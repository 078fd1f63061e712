import type { Routes } from '../http/api';

export const pageRoutes: Routes = () => {};
