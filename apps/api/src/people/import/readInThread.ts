// A list is read in a thread with a bound on its memory and time. Requests are answered meanwhile,
// and a small workbook that claims a billion cells harms only that thread.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { fileTooLarge } from '@ttpm/domain/people/importLimits';
import { Refusal } from '@ttpm/domain/refusal';
import type { ThreadReply } from './importThread';
import type { List, ListRequest } from './readList';

const maxMs = 15_000;
const resourceLimits = { maxOldGenerationSizeMb: 192 };

function startThread(workerData: ListRequest): Worker {
  const options = { workerData, resourceLimits, execArgv: [] };
  const here = import.meta.url;
  if (!here.endsWith('.ts')) return new Worker(new URL('importThread.js', here), options);
  // Run from its source, the server has to bring its TypeScript loader along.
  const load = `import('tsx/esm/api').then((tsx) => tsx.tsImport('./importThread.ts', ${JSON.stringify(here)}))`;
  return new Worker(load, { ...options, eval: true });
}

async function read(request: ListRequest): Promise<List> {
  const thread = startThread(request);
  try {
    const signal = AbortSignal.timeout(maxMs);
    const [reply] = (await once(thread, 'message', { signal })) as [ThreadReply];
    if ('list' in reply) return reply.list;
    const { code, message, details } = reply.refusal;
    throw new Refusal(code, message, details);
  } catch (error) {
    const { code } = error as { code?: string };
    throw code === 'ERR_WORKER_OUT_OF_MEMORY' || code === 'ABORT_ERR' ? fileTooLarge() : error;
  } finally {
    await thread.terminate();
  }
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
