import { create } from 'zustand';
import { onSignOut } from '@/store/sessionStore';

/**
 * A kind of toggle that the server keeps. A tap is a wish that shows at once. One call for each id is under way at a
 * time, and when it ends the latest wish is sent if it differs, so the server always ends on the last tap.
 */
export function createToggle<Wish extends { isOn: boolean }>(
  save: (id: string, isOn: boolean) => Promise<void>,
) {
  const useWishes = create<Record<string, Wish | undefined>>(() => ({}));
  const wishFor = (id: string) => useWishes.getState()[id];
  onSignOut(() => useWishes.setState({}, true));

  /** Rejects, with the wish dropped, if the server does not take it. */
  async function flip(id: string, nextAfter: (pending: Wish | undefined) => Wish): Promise<void> {
    const pending = wishFor(id);
    useWishes.setState({ [id]: nextAfter(pending) });
    if (pending) return;
    try {
      let saved: boolean | undefined;
      for (let wish = wishFor(id); wish && wish.isOn !== saved; wish = wishFor(id)) {
        await save(id, wish.isOn);
        saved = wish.isOn;
      }
    } finally {
      useWishes.setState({ [id]: undefined });
    }
  }

  return { flip, useWish: (id: string) => useWishes((wishes) => wishes[id]) };
}
