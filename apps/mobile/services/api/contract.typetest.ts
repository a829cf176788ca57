// Checked by `npm run types` and never run: each marked line must fail to compile.
import type { Call } from '@ttpm/domain/contract';
import type { Edit } from '../queue/command';

export async function misuses(call: Call, id: string): Promise<Edit[]> {
  // @ts-expect-error No route has this address.
  await call('GET /task/:id', { id });
  // @ts-expect-error The address needs its id.
  await call('GET /tasks/:id', {});
  const renamed = { heading: 'Count' };
  // @ts-expect-error The input has no such field, even by a spread.
  await call('PATCH /tasks/:id', { ...renamed, id, version: 1 });
  // @ts-expect-error The reply has no such field.
  const { heading } = await call('GET /tasks/:id', { id });
  return [
    // @ts-expect-error This kind's input has no such field.
    { kind: 'changeTask', input: { id, heading }, label: '' },
    // @ts-expect-error There is no such kind.
    { kind: 'renameTask', input: { id }, label: '' },
  ];
}
