import type { Call } from '@ttpm/domain/contract';
import { newId } from '@/services/device/ids';
import { api } from './api';

/** Gives the same call the same `Idempotency-Key`, until the action that it is part of succeeds. */
export function createRepeatableCalls() {
  const keys = new Map<string, string>();
  const call = api.callOnce((made) => {
    const signature = JSON.stringify(made);
    const key = keys.get(signature) ?? newId();
    keys.set(signature, key);
    return key;
  });
  return async <Reply>(action: (call: Call) => Promise<Reply>) => {
    const reply = await action(call);
    keys.clear();
    return reply;
  };
}
