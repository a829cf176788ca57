/** Leaves the network to the first screen and its data. */
const headStartMs = 3000;

/** Has the browser keep the app's files. Browsers allow that only over HTTPS and on localhost. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Registering again finds a new release, and finishes a download that the network cut short.
  const register = () =>
    navigator.serviceWorker
      .register('/service-worker.js')
      .then((registration) => registration.update())
      .catch(() => undefined);
  setTimeout(register, headStartMs);
  window.addEventListener('online', register);
}
