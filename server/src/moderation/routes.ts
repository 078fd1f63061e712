import type { Routes } from '../http/api';

export const moderationRoutes: Routes = () => {};
