// Keeps the web app available offline. Runs in the browser.
declare const self: ServiceWorkerGlobalScope;
/** The build puts this in front. */
declare const release: { name: string; files: string[]; page: string };

const cachePrefix = 'app-';
const ownCache = cachePrefix + release.name;
const appPage = /^\/(w\/|invite\/|sign-in$|choose$|$)/;
/** How long a page waits for the server before it opens from the copy. */
const patienceMs = 3000;

/** A file's name holds a hash of its content, so one that any release has kept is never fetched again. */
async function keep(cache: Cache, file: string) {
  const kept = await caches.match(file, { ignoreVary: true });
  await (kept ? cache.put(file, kept) : cache.add(file));
}

/** Fails unless the whole release is kept, which leaves the last complete one in charge. */
async function keepRelease() {
  const cache = await caches.open(ownCache);
  // One at a time, so that the app's own calls still get through on a poor connection.
  for (const file of release.files) await keep(cache, file);
  await cache.put('/', new Response(release.page, { headers: await pageHeaders() }));
  await self.skipWaiting();
}

/** The page comes with the worker, so that it always fits the files. The server adds its policies. */
async function pageHeaders() {
  const reply = await fetch('/', { method: 'HEAD', cache: 'no-store' });
  if (!reply.ok) throw new Error('The server is not serving the app.');
  const isAboutBody = ([name]: [string, string]) =>
    ['content-length', 'content-encoding', 'etag'].includes(name);
  return [...reply.headers].filter((header) => !isAboutBody(header));
}

/** The release before stays, since a tab that still runs it may yet ask for one of its files. */
async function dropOldReleases() {
  const others = (await caches.keys()).filter(
    (name) => name.startsWith(cachePrefix) && name !== ownCache,
  );
  const complete: string[] = [];
  for (const cacheName of others) {
    if (await caches.match('/', { cacheName })) complete.push(cacheName);
  }
  const old = others.filter((name) => name !== complete.at(-1));
  await Promise.all(old.map((name) => caches.delete(name)));
  await self.clients.claim();
}

/** The server comes first, so that a new release shows at the next load. */
async function openPage(request: Request) {
  const fetching = fetch(request);
  const reply = await Promise.race([
    fetching.catch(() => undefined),
    new Promise<undefined>((resolve) => setTimeout(resolve, patienceMs)),
  ]);
  if (reply && reply.status < 500) return reply;
  return (await caches.match('/', { cacheName: ownCache })) ?? fetching;
}

const openFile = async (request: Request) =>
  (await caches.match(request.url, { ignoreVary: true, ignoreSearch: true })) ?? fetch(request);

self.addEventListener('install', (event) => event.waitUntil(keepRelease()));
self.addEventListener('activate', (event) => event.waitUntil(dropOldReleases()));

// Anything else, and so every call to the API, goes to the network untouched.
self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin) return;
  if (request.mode === 'navigate' && appPage.test(pathname)) event.respondWith(openPage(request));
  else if (/^\/(_expo\/static|assets)\//.test(pathname)) event.respondWith(openFile(request));
});
