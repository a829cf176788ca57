import { randomUUID } from 'node:crypto';
import websocket from '@fastify/websocket';
import { id } from '@ttpm/domain/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { WebSocket } from 'ws';
import type { Caller } from '../accounts/signer';
import { admit } from '../http/actor';
import { notFound, notSignedIn } from '../http/errors';
import type { Services } from '../services';
import { maxMessageBytes, speakSignalR } from './connection';
import { createHub, type Listener } from './hub';

export async function registerHub(app: FastifyInstance, services: Services): Promise<void> {
  const { database, signer, clock } = services;
  const hub = createHub(database);
  await app.register(websocket, {
    options: { maxPayload: maxMessageBytes },
    // A broken frame or a lost connection is no failure of the server's, so it is not logged.
    errorHandler: (_error, socket) => socket.terminate(),
  });

  /** Phones send the token as a header. Browsers can't, so theirs comes in the query. */
  async function preValidation(request: FastifyRequest) {
    const { access_token: token } = request.query as Record<string, unknown>;
    if (typeof token === 'string') request.caller ??= await signer.readAccessToken(token);
    if (!request.caller) throw notSignedIn();
    await admit(database.db, request.caller, request.caller.userId, 'signedIn');
  }

  function accept(socket: WebSocket, caller: Caller) {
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
      hub.listeners.delete(listener);
    });
  }

  const options = { preValidation, schema: { hide: true } };
  // The ids are never looked up, so the socket may open on any process.
  app.post('/hubs/work/negotiate', options, async () => ({
    negotiateVersion: 1,
    connectionId: randomUUID(),
    connectionToken: randomUUID(),
    availableTransports: [{ transport: 'WebSockets', transferFormats: ['Text'] }],
  }));
  app.get('/hubs/work', { ...options, websocket: true }, (socket, { caller }) => {
    if (caller) accept(socket, caller);
  });
}
