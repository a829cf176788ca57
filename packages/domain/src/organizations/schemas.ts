import { z } from 'zod';
import { language } from '../accounts/schemas';
import {
  currencyCode,
  email,
  id,
  knownCurrency,
  requiredText,
  text,
  timeZone,
  version,
  weekdays,
} from '../fields';
import { roles } from '../permissions';

export const organizationSchema = z.object({
  id: z.string(),
  name: z.string(),
  baseCurrency: z.literal('USD'),
  localCurrency: z.string(),
  timeZone: z.string(),
  weekend: z.array(z.number()),
  invoicePrefix: z.string(),
  ownerId: z.string(),
  createdAt: z.string(),
  version: z.number(),
});
export type Organization = z.infer<typeof organizationSchema>;

export const newOrganization = z.object({
  name: requiredText(100),
  localCurrency: knownCurrency.default('IQD'),
  timeZone: timeZone.default('Asia/Baghdad'),
  /** In which the starting categories are named. */
  language: language.optional(),
});
export type NewOrganization = z.infer<typeof newOrganization>;

export const organizationChanges = z
  .object({
    name: requiredText(100),
    localCurrency: currencyCode,
    timeZone,
    weekend: weekdays.refine((days) => days.length < 7, 'no_working_day'),
    // A prefix that ended in a digit could repeat an earlier number: A1 with 23, and A12 with 3.
    invoicePrefix: text(12).regex(/^([\p{L}\d#/._-]*[\p{L}#/._-])?$/u, 'not_a_prefix'),
    version,
  })
  .partial();
export type OrganizationChanges = z.infer<typeof organizationChanges>;

/** A workspace as one person sees it. The personal one has the user's id. */
export const workspaceSchema = z.object({
  id: z.string(),
  kind: z.enum(['personal', 'organization']),
  name: z.string(),
  role: z.enum([...roles, 'personal']),
  employeeId: z.string().nullable(),
  timeZone: z.string(),
  localCurrency: z.string(),
  weekend: z.array(z.number()),
});
export type Workspace = z.infer<typeof workspaceSchema>;

const grantableRole = z.enum(roles).exclude(['owner']);

export const newInvite = z.object({
  orgId: id,
  email,
  name: requiredText(100),
  role: grantableRole,
  /** The record that the invite is for: someone on the list, a former member, or an open invite. */
  employeeId: id.optional(),
  /** Says that a former member's address now belongs to somebody else. */
  newPerson: z.boolean().optional(),
  language: language.default('en'),
});
export type NewInvite = z.infer<typeof newInvite>;

export const membershipSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  userId: z.string().nullable(),
  employeeId: z.string(),
  name: z.string(),
  inviteEmail: z.string(),
  role: z.enum(roles),
  status: z.enum(['invited', 'active', 'removed']),
  version: z.number(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const roleChange = z.object({ role: grantableRole, version: version.optional() });
export type RoleChange = z.infer<typeof roleChange>;

/** What managers may know of a colleague: no pay and no contact details. */
export const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  jobTitle: z.string(),
  status: membershipSchema.shape.status,
});
