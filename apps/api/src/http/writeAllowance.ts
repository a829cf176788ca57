import { dayMs } from '@ttpm/domain/calendar';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { HttpError } from './errors';

/** About what a record takes beyond its text: its ids, its history and its indexes. */
const bytesPerWrite = 500;

/** Deleting is always allowed, and so is whatever needs no sign-in. */
const isCounted = ({ method, routeOptions: { config } }: FastifyRequest) =>
  method !== 'GET' && method !== 'HEAD' && method !== 'DELETE' && config.needs !== 'public';

/**
 * Bounds what one account can store in a UTC day, whatever the route, so that nobody fills the disk.
 * An organization's kiosks count as one account. Like the limit on calls, it is counted in each
 * process's memory.
 */
export function limitWrites(app: FastifyInstance, { settings, clock }: Services): void {
  const { dailyWriteMb } = settings;
  const used = new Map<string, number>();
  const charges = new WeakMap<FastifyRequest, { writerId: string; bytes: number }>();
  let day = 0;

  const add = (writerId: string, bytes: number) =>
    used.set(writerId, (used.get(writerId) ?? 0) + bytes);

  // The charge comes before the work, or writes sent together would all find room.
  app.addHook('preHandler', async (request, reply) => {
    const writerId = request.kiosk?.orgId ?? request.caller?.userId;
    if (!writerId || !isCounted(request)) return;
    const today = Math.floor(clock() / dayMs);
    if (today !== day) used.clear();
    day = today;

    if ((used.get(writerId) ?? 0) >= dailyWriteMb * 1_000_000) {
      reply.header('retry-after', Math.ceil(((today + 1) * dayMs - clock()) / 1000));
      const message = `An account saves at most ${dailyWriteMb} MB a day. Try again tomorrow.`;
      throw new HttpError(429, 'daily_limit', message, { details: { megabytes: dailyWriteMb } });
    }
    // A route that takes no body has not checked it, and stores none of it.
    const body = request.routeOptions.schema?.body ? JSON.stringify(request.body) : '';
    const bytes = bytesPerWrite + Buffer.byteLength(body);
    add(writerId, bytes);
    charges.set(request, { writerId, bytes });
  });

  app.addHook('onSend', async (request, reply, answer) => {
    const charge = charges.get(request);
    if (!charge) return;
    // A failed write stores nothing. With a key, the answer is stored too.
    if (reply.statusCode >= 400) add(charge.writerId, -charge.bytes);
    else if (request.headers['idempotency-key']) {
      add(charge.writerId, Buffer.byteLength(String(answer)));
    }
  });
}
