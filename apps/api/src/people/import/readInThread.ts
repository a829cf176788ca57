// A list is read in a thread with a bound on its memory and time. Requests are answered meanwhile,
// and a small workbook that claims a billion cells harms only that thread.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { fileTooLarge } from '@ttpm/domain/people/importLimits';
import { Refusal } from '@ttpm/domain/refusal';
import type { ThreadReply } from './importThread';
import type { List, ListRequest } from './readList';

const maxMs = 15_000;
/** A preview is usually followed by another, so the thread stays this long before it frees its memory. */
const idleMs = 20_000;
const resourceLimits = { maxOldGenerationSizeMb: 192 };

function startThread(): Worker {
  const options = { resourceLimits, execArgv: [] };
  const here = import.meta.url;
  if (!here.endsWith('.ts')) return new Worker(new URL('importThread.js', here), options);
  // Run from its source, the server has to bring its TypeScript loader along.
  const load = `import('tsx/esm/api').then((tsx) => tsx.tsImport('./importThread.ts', ${JSON.stringify(here)}))`;
  return new Worker(load, { ...options, eval: true });
}

let idle: { thread: Worker; timer: NodeJS.Timeout } | undefined;

function takeThread(): Worker {
  const thread = idle?.thread ?? startThread();
  clearTimeout(idle?.timer);
  idle = undefined;
  return thread;
}

function rest(thread: Worker): void {
  thread.unref();
  idle = { thread, timer: setTimeout(() => void takeThread().terminate(), idleMs).unref() };
}

async function ask(request: ListRequest): Promise<ThreadReply> {
  const thread = takeThread();
  try {
    thread.postMessage(request);
    const signal = AbortSignal.timeout(maxMs);
    const [reply] = (await once(thread, 'message', { signal })) as [ThreadReply];
    rest(thread);
    return reply;
  } catch (error) {
    // It may yet run out of memory while it is being stopped.
    await thread.on('error', () => undefined).terminate();
    const { code } = error as { code?: string };
    throw code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR' ? fileTooLarge() : error;
  }
}

async function read(request: ListRequest): Promise<List> {
  const reply = await ask(request);
  if ('list' in reply) return reply.list;
  const { code, message, details } = reply.refusal;
  throw new Refusal(code, message, details);
}

let lastInLine: Promise<unknown> = Promise.resolve();

/** Lists take turns, so that many at once need no more memory than one. */
export function readInThread(request: ListRequest): Promise<List> {
  const list = lastInLine.then(() => read(request));
  lastInLine = list.then(
    () => undefined,
    () => undefined,
  );
  return list;
}
