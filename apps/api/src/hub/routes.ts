import { randomUUID } from 'node:crypto';
import websocket from '@fastify/websocket';
import { id } from '@ttpm/domain/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import type { Caller } from '../accounts/signer';
import { admit } from '../http/actor';
import { HttpError, notFound, notSignedIn } from '../http/errors';
import type { Services } from '../services';
import { maxMessageBytes, speakSignalR } from './connection';
import { createHub, type Listener } from './hub';
import { createTickets } from './tickets';

export async function registerHub(app: FastifyInstance, services: Services): Promise<void> {
  const { database, settings, clock } = services;
  const hub = createHub(database);
  const tickets = createTickets(services);
  const socketsByUser = new Map<string, number>();
  await app.register(websocket, {
    options: { maxPayload: maxMessageBytes },
    // A broken frame or a lost connection is no failure of the server's, so it is not logged.
    errorHandler: (_error, socket) => socket.terminate(),
  });

  const isFull = ({ userId }: Caller) =>
    (socketsByUser.get(userId) ?? 0) >= settings.socketsPerAccount;

  function countSockets({ userId }: Caller, change: number) {
    const count = (socketsByUser.get(userId) ?? 0) + change;
    if (count > 0) socketsByUser.set(userId, count);
    else socketsByUser.delete(userId);
  }

  async function admitCaller(caller: Caller | undefined): Promise<Caller> {
    if (!caller) throw notSignedIn();
    await admit(database.db, caller, caller.userId, 'signedIn');
    if (!isFull(caller)) return caller;
    const message = `An account holds at most ${settings.socketsPerAccount} live connections.`;
    throw new HttpError(429, 'too_many_sockets', message);
  }

  /** An access token counts only as a header. In the address, nothing but a ticket does. */
  async function preValidation(request: FastifyRequest) {
    request.caller = await admitCaller(request.caller ?? tickets.spend(request));
  }

  function accept(socket: WebSocket, caller: Caller) {
    // Sockets that open together have all been told that there is room.
    if (isFull(caller)) return socket.terminate();
    countSockets(caller, 1);
    const listener: Listener = {
      caller,
      joined: new Map([[caller.userId, { role: 'personal', employeeId: null }]]),
      accessChanges: 0,
      connection: speakSignalR(socket, async (target, args) => {
        if (target !== 'JoinOrganization') throw notFound();
        await hub.join(listener, id.parse(args[0]));
      }),
    };
    hub.listeners.add(listener);
    const expiry = setTimeout(
      () => hub.drop(listener, 'Token expired.'),
      caller.expiresAt - clock(),
    );
    socket.once('close', () => {
      clearTimeout(expiry);
      countSockets(caller, -1);
      hub.listeners.delete(listener);
    });
  }

  const schema = { hide: true };
  // The ids are never looked up, so the socket may open on any process.
  app.post('/hubs/work/negotiate', { schema }, async (request, reply) => ({
    // SignalR's clients open the socket with this in place of their own token.
    accessToken: tickets.issue(await admitCaller(request.caller), request, reply),
    negotiateVersion: 1,
    connectionId: randomUUID(),
    connectionToken: randomUUID(),
    availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
  }));
  app.get('/hubs/work', { schema, preValidation, websocket: true }, (socket, { caller }) => {
    if (caller) accept(socket, caller);
  });
}
