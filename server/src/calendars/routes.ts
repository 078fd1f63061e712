import type { Routes } from '../http/api';

export const calendarRoutes: Routes = () => {};
