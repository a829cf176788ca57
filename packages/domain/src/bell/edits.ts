import { editKind, type Effects } from '../editKind';

export const bellEdits = {
  readNotices: editKind({ route: 'POST /notices/read', does: 'report', areas: ['bell'] }),
};

/** On the notices that the server has yet to hear were read: these, or all of them. */
export const readEffects: Effects<typeof bellEdits, Set<string> | 'all'> = {
  readNotices: (read, { input: { ids } }) =>
    ids && read !== 'all' ? new Set([...read, ...ids]) : 'all',
};
