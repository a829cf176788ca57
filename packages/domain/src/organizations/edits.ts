import { copiesInput, editedFields, editKind, type ById, type Effects } from '../editKind';
import type { Organization } from './schemas';

export const organizationEdits = {
  changeOrganization: editKind({
    route: 'PATCH /organizations/:id',
    does: 'change',
    areas: ['workspaces'],
    records: 'GET /organizations/:id',
    fields: editedFields<Organization>({
      types: {
        name: 'text',
        localCurrency: 'text',
        timeZone: 'text',
        weekend: 'weekdays',
        invoicePrefix: 'text',
      },
    }),
  }),
};

export const organizationEffects: Effects<typeof organizationEdits, ById<Organization>> = {
  changeOrganization: copiesInput,
};
