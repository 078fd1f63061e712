import { accountRoutes } from './accounts/routes';
import { calendarRoutes } from './calendars/routes';
import { dropPastEntriesJob } from './feed/entries';
import { feedRoutes } from './feed/routes';
import type { Routes } from './http/api';
import { healthRoutes } from './http/health';
import { webAppRoutes } from './http/webApp';
import { importJobs } from './imports/jobs';
import { importRoutes } from './imports/routes';
import type { Job } from './jobs';
import { pruneChangesJob } from './live/changeLog';
import { liveRoutes } from './live/routes';
import { mediaRoutes } from './media/routes';
import { mediaSweepJob } from './media/sweep';
import { moderationRoutes } from './moderation/routes';
import { pruneNoticesJob } from './notices/queries';
import { noticeRoutes } from './notices/routes';
import { pageRoutes } from './pages/routes';
import { placeRoutes } from './places/routes';
import { seriesJobs } from './series/jobs';
import { seriesRoutes } from './series/routes';
import { showRoutes } from './shows/routes';
import { socialRoutes } from './social/routes';

export const ALL_ROUTES: Routes[] = [
  healthRoutes,
  accountRoutes,
  placeRoutes,
  mediaRoutes,
  showRoutes,
  feedRoutes,
  liveRoutes,
  noticeRoutes,
  socialRoutes,
  moderationRoutes,
  seriesRoutes,
  calendarRoutes,
  importRoutes,
  pageRoutes,
  webAppRoutes,
];

export const ALL_JOBS: Job[] = [
  dropPastEntriesJob,
  pruneChangesJob,
  pruneNoticesJob,
  mediaSweepJob,
  ...seriesJobs,
  ...importJobs,
];
