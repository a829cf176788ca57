/** Leaves the network to the first screen and its data. */
const headStartMs = 1000;

/** Fills the browser's own cache, one file at a time, so that an open app can reach every page. */
async function fetchFiles() {
  const files = (await (await fetch('/app-files.json')).json()) as string[];
  for (const file of files) await (await fetch(file, { priority: 'low' })).blob();
}

async function keepFiles() {
  // Browsers allow a worker, and so a reload with no network, only over HTTPS and on localhost.
  const workers = 'serviceWorker' in navigator ? navigator.serviceWorker : undefined;
  if (!workers?.controller) await fetchFiles();
  await (await workers?.register('/service-worker.js'))?.update();
}

export function keepAppOffline(): void {
  if (__DEV__) return;
  const keep = () => keepFiles().catch(() => undefined);
  setTimeout(keep, headStartMs);
  // Finds a new release, and finishes a download that the network cut short.
  window.addEventListener('online', keep);
}
