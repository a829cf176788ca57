/** Leaves the network to the first screen and its data. */
const headStartMs = 2000;

async function keepFiles() {
  // Asks the browser not to erase unsent edits when it is short of room.
  if ('storage' in navigator) navigator.storage.persist?.().catch(() => undefined);
  // Browsers allow a worker, and so a reload with no network, only over HTTPS and on localhost.
  const workers = 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;
  await (await workers?.register('/service-worker.js'))?.update();
}

export function keepAppOffline(): void {
  if (__DEV__) return;
  const keep = () => keepFiles().catch(() => undefined);
  setTimeout(keep, headStartMs);
  // Finds a new release, and finishes a download that the network cut short.
  window.addEventListener('online', keep);
}
