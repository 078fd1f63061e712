import { useAccountRefresh } from '@/api/accountQueries';
import { useLiveRequests } from '@/api/calendarQueries';
import { useDeviceOriginRefresh } from '@/hooks/useDeviceOrigin';
import { useLivePlans } from '@/hooks/useLivePlans';
import { useLiveConnection } from '@/live';
import { usePush } from '@/push/usePush';

/** The work that goes on behind every screen while someone is signed in. */
export function SignedInServices() {
  useAccountRefresh();
  useDeviceOriginRefresh();
  useLivePlans();
  useLiveRequests();
  usePush();
  useLiveConnection();
  return null;
}
