import type { Job } from '../jobs';

export const importJobs: Job[] = [];
