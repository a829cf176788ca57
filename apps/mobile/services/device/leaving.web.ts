interface Guard {
  hasUnsaved: () => boolean;
  ask: () => void;
  /** The history entry of the page that it guards. */
  state: unknown;
  address: string;
}

const guards = new Set<Guard>();

const unsavedGuard = () => [...guards].findLast(({ hasUnsaved }) => hasUnsaved());

// Added as the app loads, so that it runs before the router's own listener.
window.addEventListener('popstate', (event) => {
  const guard = unsavedGuard();
  if (!guard) return;
  // Back can't be refused, so the entry is put back before the router hears of it.
  event.stopImmediatePropagation();
  history.pushState(guard.state, '', guard.address);
  guard.ask();
});

window.addEventListener('beforeunload', (event) => unsavedGuard() && event.preventDefault());

/** While something is unsaved, the browser's Back stays on the page and calls `ask`. */
export function askBeforeLeaving(hasUnsaved: () => boolean, ask: () => void): () => void {
  const guard = { hasUnsaved, ask, state: history.state, address: location.href };
  guards.add(guard);
  return () => void guards.delete(guard);
}
