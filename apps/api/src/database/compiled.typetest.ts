// Checked by `npm run types` and never run. Each marked line would give every call the same query.
import { compiled, type Slots } from './compiled';

type Values = { role: 'owner' | 'employee'; id: string; holderId: string; count: number };
declare const someText: string;

compiled((db, { role, id, holderId, count }: Slots<Values>) => {
  const tasks = db.selectFrom('tasks').selectAll();
  const own = tasks.where('assigneeId', '=', holderId);
  // @ts-expect-error: compared with a literal
  if (role === 'employee') return own;
  // @ts-expect-error: compared with any text
  if (id === someText) return own;
  // @ts-expect-error: compared with another slot
  if (id === holderId) return own;
  // @ts-expect-error: compared by size
  if (count > 1) return own;
  // @ts-expect-error: looked up in a list
  if (['employee'].includes(role)) return own;
  // @ts-expect-error: read as text
  if (id.startsWith('a')) return own;
  // @ts-expect-error: a number given to a text column
  return tasks.where('title', '=', count);
});

// @ts-expect-error: a builder that expects plain values
compiled((db, { id }: Values) => db.selectFrom('tasks').where('id', '=', id));
