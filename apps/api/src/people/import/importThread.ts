// The whole of the thread that `readInThread` starts.
import { parentPort, workerData } from 'node:worker_threads';
import { Refusal } from '@ttpm/domain/refusal';
import { readList, type List, type ListRequest } from './readList';

export type ThreadReply =
  { list: List } | { refusal: Pick<Refusal, 'code' | 'message' | 'details'> };

const reply: ThreadReply = await readList(workerData as ListRequest).then(
  (list) => ({ list }),
  (error) => {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message, details: error.details } };
  },
);
parentPort?.postMessage(reply);
