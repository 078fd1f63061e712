import { router, Stack, usePathname, useSegments } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';
import { useOriginStore } from '@/store/originStore';
import { useSessionStore } from '@/store/sessionStore';

const FIRST_SCREENS = { signedOut: '/sign-in', needsOrigin: '/welcome', ready: '/' } as const;
type Stage = keyof typeof FIRST_SCREENS;

type SharedPath = `/show/${string}` | `/people/${string}`;
const isSharedPath = (path: string): path is SharedPath => /^\/(show|people)\/[^/]+$/.test(path);

function useStage(): Stage {
  const isSignedIn = useSessionStore((state) => state.me !== null);
  const hasOrigin = useOriginStore((state) => Boolean(state.origin));
  if (!isSignedIn) return 'signedOut';
  return hasOrigin ? 'ready' : 'needsOrigin';
}

/** A route is closed to anyone who has not signed in and chosen an origin, unless it is named here. */
function stageOf(routeName: string | undefined): Stage {
  if (routeName === 'sign-in' || routeName === 'sign-up') return 'signedOut';
  return routeName === 'welcome' ? 'needsOrigin' : 'ready';
}

function Guarded({ routeName, children }: { routeName: string; children: ReactNode }) {
  return useStage() === stageOf(routeName) ? children : null;
}

/** The one gate. It remembers a shared link while it leads the user through signing in and choosing an origin. */
export function GatedStack() {
  const stage = useStage();
  const [routeName] = useSegments();
  const path = usePathname();
  const sharedPath = useRef<SharedPath>(null);

  useEffect(() => {
    if (stageOf(routeName) !== stage) {
      if (isSharedPath(path)) sharedPath.current = path;
      if (router.canDismiss()) router.dismissAll();
      router.replace(FIRST_SCREENS[stage]);
    } else if (stage === 'ready' && sharedPath.current) {
      router.push(sharedPath.current);
      sharedPath.current = null;
    }
  }, [stage, routeName, path]);

  return (
    <Stack
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <Guarded routeName={route.name}>{children}</Guarded>}
    />
  );
}
