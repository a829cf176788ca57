import { JsonHubProtocol, MessageType, NullLogger, type HubMessage } from '@microsoft/signalr';
import type { WebSocket } from 'ws';

const protocol = new JsonHubProtocol();
const separator = '\x1e';
const pingEveryMs = 15_000;
const silenceLimitMs = 60_000;
export const maxMessageBytes = 4096;
/** A client this far behind is dropped; it fetches afresh when it reconnects. */
const maxUnsentBytes = 4 * 1024 * 1024;

/** Each call holds memory until the database has answered it. */
const maxCallsInHand = 200;

export const eventFrame = (target: string, payload: object) =>
  protocol.writeMessage({ type: MessageType.Invocation, target, arguments: [payload] });

export interface HubConnection {
  send(frame: string): void;
  /** The client reconnects, with a fresh token if it can get one. */
  close(reason: string): void;
}

/** Speaks SignalR's JSON protocol on a socket. `invoke` answers a client's call, or throws. */
export function speakSignalR(
  socket: WebSocket,
  invoke: (target: string, args: unknown[]) => Promise<void>,
): HubConnection {
  let unread = '';
  let greeted = false;
  let callsInHand = 0;
  let heardAt = performance.now();

  function send(frame: string) {
    if (socket.bufferedAmount > maxUnsentBytes) socket.terminate();
    else socket.send(frame);
  }

  function close(error: string) {
    if (greeted)
      send(protocol.writeMessage({ type: MessageType.Close, error, allowReconnect: true }));
    socket.close();
  }

  function greet(handshake: string) {
    greeted = (JSON.parse(handshake) as { protocol?: unknown }).protocol === protocol.name;
    send(JSON.stringify(greeted ? {} : { error: 'Only the JSON protocol is spoken.' }) + separator);
    if (!greeted) socket.close();
  }

  async function answer(message: HubMessage) {
    if (message.type !== MessageType.Invocation) return;
    const { invocationId, target, arguments: args } = message;
    if (callsInHand >= maxCallsInHand) return socket.terminate();
    callsInHand += 1;
    const error = await invoke(target, args).then(
      () => undefined,
      () => "You don't have access",
    );
    callsInHand -= 1;
    if (invocationId)
      send(protocol.writeMessage({ type: MessageType.Completion, invocationId, error }));
  }

  // A frame may hold several messages, or part of one.
  socket.on('message', (frame) => {
    heardAt = performance.now();
    const messages = (unread + frame.toString()).split(separator);
    unread = messages.pop() ?? '';
    if (unread.length > maxMessageBytes) return socket.terminate();
    try {
      for (const text of messages) {
        if (!greeted) greet(text);
        else protocol.parseMessages(text + separator, NullLogger.instance).forEach(answer);
      }
    } catch {
      close('Malformed message.');
    }
  });

  // The library answers each ping, whether or not the client reads the answers.
  socket.on('ping', () => socket.bufferedAmount > maxUnsentBytes && socket.terminate());

  const pings = setInterval(() => {
    if (!greeted || performance.now() - heardAt > silenceLimitMs) socket.terminate();
    else send(protocol.writeMessage({ type: MessageType.Ping }));
  }, pingEveryMs);
  socket.once('close', () => clearInterval(pings));

  return { send, close };
}
