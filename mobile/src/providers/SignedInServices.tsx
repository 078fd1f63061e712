import { useAccountRefresh } from '@/api/accountQueries';
import { useDeviceOriginRefresh } from '@/hooks/useDeviceOrigin';
import { useLiveConnection } from '@/live';

/** The work that goes on behind every screen while someone is signed in. */
export function SignedInServices() {
  useAccountRefresh();
  useDeviceOriginRefresh();
  useLiveConnection();
  return null;
}
