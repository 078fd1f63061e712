import type { Routes } from '../http/api';

export const socialRoutes: Routes = () => {};
