import { z } from 'zod';
import { phone } from '../accounts/schemas';
import { currencyCode, date, email, id, requiredText, text, version } from '../fields';
import { positiveAmount } from '../money/schemas';
import { personSchema } from '../organizations/schemas';
import { roles } from '../permissions';

const leaveDays = z.int().min(0).max(999);

/** Each optional field is absent for a caller who may not see it. */
export const employeeSchema = personSchema.extend({
  orgId: z.string(),
  leaveBalances: z.object({ vacation: z.number(), sick: z.number() }),
  version: z.number(),
  membershipId: z.string().optional(),
  role: z.enum(roles).optional(),
  /** False for someone who was never invited, has not accepted, or has left. */
  hasAccount: z.boolean().optional(),
  /** Empty if they have none, or have deleted their account. */
  email: z.string().optional(),
  phone: z.string().nullable().optional(),
  hireDate: z.string().nullable().optional(),
  lastDay: z.string().nullable().optional(),
  baseSalary: z.string().nullable().optional(),
  salaryCurrency: z.string().optional(),
});
export type Employee = z.infer<typeof employeeSchema>;

/** An employee as HR sees them. */
export const directoryEntrySchema = employeeSchema
  .required()
  .extend({ hasAccount: z.boolean().default(true) });
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

export const employeeChanges = z
  .object({
    name: requiredText(100),
    jobTitle: text(100),
    /** Only for someone with no account and no invite. */
    email: z.union([email, z.literal('')]).nullable(),
    phone: phone.nullable(),
    hireDate: date.nullable(),
    lastDay: date.nullable(),
    baseSalary: positiveAmount().nullable(),
    salaryFrom: date,
    salaryCurrency: currencyCode,
    leaveBalances: z.object({ vacation: leaveDays, sick: leaveDays }).partial(),
    version,
  })
  .partial();
export type EmployeeChanges = z.infer<typeof employeeChanges>;

export const newEmployee = employeeChanges
  .omit({ version: true })
  .extend({ id: id.optional(), orgId: id, name: requiredText(100) });
export type NewEmployee = z.infer<typeof newEmployee>;

/** About 150 kB of picture. The app scales a photo down far below that. */
export const maxPhotoLength = 200_000;

export const newPhoto = z.object({
  /** A JPEG, PNG or WebP file in base64. */
  base64: z.base64().min(1).max(maxPhotoLength),
});

export const photoSchema = z.object({ id: z.string(), uri: z.string() });
export type Photo = z.infer<typeof photoSchema>;

/** Who has a photo. A new photo has a new id, so a copy never goes stale. */
export const portraitSchema = z.object({ id: z.string(), employeeId: z.string() });
export type Portrait = z.infer<typeof portraitSchema>;
