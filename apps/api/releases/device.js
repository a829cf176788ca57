import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { releasedFile } from './released';

/** The storage of the owner's phone under release 0.1.0, as `[key, text]` pairs. */
export const releasedDevice = () =>
  Object.entries(JSON.parse(gunzipSync(readFileSync(releasedFile('device.json.gz')))));

export const releasedQueue = () =>
  releasedDevice()
    .filter(([key]) => key.startsWith('queue/'))
    .map(([, text]) => JSON.parse(text))
    .sort((a, b) => a.order - b.order);

/** Sends a stored edit as a tab that still runs that release does. */
export const sendAsReleased = async (
  url,
  person,
  { id, method, path, body, sendsWait, createdAt },
) =>
  fetch(url + path, {
    method,
    headers: {
      authorization: `Bearer ${await person.getToken()}`,
      'idempotency-key': id,
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(sendsWait ? { ...body, waitedMs: Date.now() - createdAt } : body),
  });
