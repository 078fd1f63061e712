import type { ExitGuard } from './guardBrowserExits';

/** Reload, close and the browser's own Back all bypass the router. Returns the way to stop guarding. */
export function guardBrowserExits({ isAllowed, ask }: ExitGuard): () => void {
  const guarding = new AbortController();
  const until = { signal: guarding.signal };

  function holdTraversal(event: NavigateEvent) {
    if (event.navigationType !== 'traverse' || !event.cancelable || isAllowed()) return;
    event.preventDefault();
    const { key } = event.destination;
    void ask().then((leaves) => leaves && window.navigation.traverseTo(key));
  }

  window.addEventListener('beforeunload', (event) => event.preventDefault(), until);
  if ('navigation' in window) window.navigation.addEventListener('navigate', holdTraversal, until);
  return () => guarding.abort();
}
