import { randomUUID } from 'node:crypto';
import { apiClient } from './client';

/** A device that holds a kiosk's credential: a new kiosk's, or that of the one whose `id` is given. */
export async function pairKiosk(server, manager, { id, ...fields }) {
  const kioskId = id ?? (await manager.post('/kiosks', { name: 'Front door', ...fields })).id;
  const { credential } = await manager.post(`/kiosks/${kioskId}/pair`);
  const client = apiClient(server.url, () => credential);
  return {
    ...client,
    id: kioskId,
    credential,
    /** Taps as the app does. With no `pin`, as it does offline. */
    async tap(employeeId, kind, { pin, id = randomUUID(), waitedMs } = {}) {
      if (pin) await client.post('/kiosk/pin-checks', { id, employeeId, pin });
      return client.post('/kiosk/taps', { id, employeeId, kind, waitedMs });
    },
  };
}
