import { editedFields, editKind, type Effects } from '../editKind';
import type { User } from './schemas';

const records = 'GET /account';

const photoEdits = {
  setPhoto: editKind({ route: 'PUT /account/photo', does: 'report', areas: ['account'], records }),
  removePhoto: editKind({
    route: 'DELETE /account/photo',
    does: 'report',
    areas: ['account'],
    records,
  }),
};

const profileEdits = {
  changeAccount: editKind({
    route: 'PATCH /account',
    does: 'change',
    areas: ['account'],
    records,
    fields: editedFields<User>({ types: { name: 'text', phone: 'text' } }),
  }),
};

export const accountEdits = { ...profileEdits, ...photoEdits };

export const accountEffects: Effects<typeof profileEdits, User> = {
  changeAccount: (user, { input }) => ({ ...user, ...input }),
};

/** On the address of one's own photo. */
export const photoEffects: Effects<typeof photoEdits, string | undefined> = {
  setPhoto: (_uri, { input }) => `data:image/jpeg;base64,${input.base64}`,
  removePhoto: () => undefined,
};
