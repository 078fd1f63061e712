import { useAccountRefresh } from '@/api/accountQueries';

/** The work that goes on behind every screen while someone is signed in. */
export function SignedInServices() {
  useAccountRefresh();
  return null;
}
