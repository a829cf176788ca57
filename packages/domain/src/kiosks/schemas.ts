import { z } from 'zod';
import { tapInput } from '../attendance/inputs';
import { tapKind } from '../attendance/schemas';
import { id, pageOf, requiredText } from '../fields';
import { toAsciiDigits } from '../text';
import { pinLength } from './pins';

export const maxKiosks = 20;

export const kioskFields = z.object({ name: requiredText(60) });

export const kioskSchema = z.object({
  id: z.string(),
  name: z.string(),
  /** Whether a device holds its credential. */
  isOn: z.boolean(),
  lastTapAt: z.string().nullable(),
});
export type Kiosk = z.infer<typeof kioskSchema>;

/** What a device knows of the kiosk that it is. */
const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  timeZone: z.string(),
});
export type KioskPlace = z.infer<typeof placeSchema>;

export const pairingSchema = z.object({
  credential: z.string(),
  kiosk: placeSchema,
  now: z.string(),
});
export type Pairing = z.infer<typeof pairingSchema>;

const pin = z
  .string()
  .max(20)
  .overwrite((typed) => toAsciiDigits(typed).trim())
  .regex(new RegExp(`^\\d{${pinLength}}$`), 'not_a_pin');

export const pinFields = z.object({ pin });

/** A person's kiosk settings. The PIN itself is never sent to anyone. */
export const kioskAccessSchema = z.object({
  /** Their Employee id. */
  id: z.string(),
  name: z.string(),
  hasPin: z.boolean(),
  kioskOnly: z.boolean(),
});
export type KioskAccess = z.infer<typeof kioskAccessSchema>;

export const statusSchema = z.object({
  stance: z.enum(['not_in', 'working', 'lunch', 'short', 'out']),
  /** When they last tapped, on the day shown. */
  since: z.string().nullable(),
  /** The usual one first. */
  nextTaps: z.array(tapKind),
});
export type KioskStatus = z.infer<typeof statusSchema>;

/** All that a kiosk learns of a person. */
const personSchema = statusSchema.extend({ id: z.string(), name: z.string(), hasPin: z.boolean() });
export type KioskPerson = z.infer<typeof personSchema>;

export const boardSchema = pageOf(personSchema).extend({ kiosk: placeSchema, now: z.string() });
export type Board = z.infer<typeof boardSchema>;

/** `id` is the id of the tap that will follow, which a right PIN confirms. */
export const pinCheck = z.object({ id, employeeId: id, pin });

export const pinChange = z.object({ tapId: id, employeeId: id, pin });

export const kioskTapInput = tapInput
  .pick({ waitedMs: true })
  .extend({ id, employeeId: id, kind: tapKind });

export const receiptSchema = z.object({
  at: z.string(),
  /** The tap joined a request, and counts once a manager accepts it. */
  needsManager: z.boolean(),
});
export type Receipt = z.infer<typeof receiptSchema>;
