const EVENTS = ['online', 'offline'];

export function watchConnection(report: (isOnline: boolean) => void): () => void {
  const update = () => report(navigator.onLine);
  update();
  for (const event of EVENTS) window.addEventListener(event, update);
  return () => {
    for (const event of EVENTS) window.removeEventListener(event, update);
  };
}
