import type { Job } from '../jobs';

export const seriesJobs: Job[] = [];
