// The whole of the thread that `readInThread` starts.
import { parentPort } from 'node:worker_threads';
import { Refusal } from '@ttpm/domain/refusal';
import { readList, type List, type ListRequest } from './readList';

export type ThreadReply =
  { list: List } | { refusal: Pick<Refusal, 'code' | 'message' | 'details'> };

async function answer(request: ListRequest): Promise<ThreadReply> {
  try {
    return { list: await readList(request) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  }
}

// Any other failure ends the thread, and reaches whoever is waiting for it as its error.
parentPort?.on('message', (request: ListRequest) => {
  void answer(request).then((reply) => parentPort?.postMessage(reply));
});
