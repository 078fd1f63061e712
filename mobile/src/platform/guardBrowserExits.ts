export interface ExitGuard {
  isAllowed: () => boolean;
  ask: () => Promise<boolean>;
}

/** On a phone every way out of a screen goes through the router, so there is nothing more to guard. */
export const guardBrowserExits: (guard: ExitGuard) => (() => void) | undefined = () => undefined;
