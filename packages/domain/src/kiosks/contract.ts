import { z } from 'zod';
import { deletedSchema, id, okSchema, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import {
  boardSchema,
  kioskAccessSchema,
  kioskFields,
  kioskSchema,
  kioskTapInput,
  pairingSchema,
  pinChange,
  pinCheck,
  pinFields,
  receiptSchema,
  statusSchema,
} from './schemas';

export const kioskContract = {
  'GET /kiosks': {
    summary: "The organization's kiosks",
    needs: 'manageAttendance',
    input: z.object({ orgId: id }),
    reply: pageOf(kioskSchema),
  },
  'POST /kiosks': {
    summary: 'Add a kiosk, which stays off until a device is paired with it',
    needs: 'manageAttendance',
    input: kioskFields.extend({ orgId: id }),
    reply: kioskSchema,
  },
  'PATCH /kiosks/:id': {
    summary: 'Rename a kiosk',
    needs: 'manageAttendance',
    input: kioskFields,
    reply: kioskSchema,
  },
  'DELETE /kiosks/:id': {
    summary: 'Delete a kiosk; past days keep its name',
    needs: 'manageAttendance',
    reply: deletedSchema,
  },
  'POST /kiosks/:id/pair': {
    summary: "Make a kiosk's credential, shown only now, and end its earlier one",
    needs: 'manageAttendance',
    reply: pairingSchema,
  },
  'POST /kiosks/:id/switch-off': {
    summary: "End a kiosk's credential",
    needs: 'manageAttendance',
    reply: kioskSchema,
  },

  'GET /kiosk-access': {
    summary: 'Who has a PIN, and who checks in only at a kiosk',
    needs: 'manageAttendance',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(kioskAccessSchema),
  },
  'GET /kiosk-access/:id': {
    summary: "One's own kiosk settings, or for managers a colleague's, by Employee id",
    needs: 'ownRecords',
    reply: kioskAccessSchema,
  },
  'PATCH /kiosk-access/:id': {
    summary: 'Set whether someone checks in only at a kiosk',
    needs: 'manageAttendance',
    input: z.object({ kioskOnly: z.boolean() }),
    reply: kioskAccessSchema,
  },
  'PUT /kiosk-access/:id/pin': {
    summary: "Set one's own PIN, or for managers a colleague's",
    needs: 'ownRecords',
    input: pinFields,
    reply: kioskAccessSchema,
  },

  'GET /kiosk/people': {
    summary: "The names of those who work here now, with today's status",
    needs: 'kiosk',
    input: pageQuery,
    reply: boardSchema,
  },
  'POST /kiosk/pin-checks': {
    summary: 'Check a PIN for the tap that follows, and learn what the person can tap',
    needs: 'kiosk',
    input: pinCheck,
    reply: statusSchema,
  },
  'POST /kiosk/pin-changes': {
    summary: 'Change the PIN that was just checked',
    needs: 'kiosk',
    input: pinChange,
    reply: okSchema,
  },
  'POST /kiosk/taps': {
    summary: 'Take a tap, once for its id; without a checked PIN it waits for a manager',
    needs: 'kiosk',
    input: kioskTapInput,
    reply: receiptSchema,
  },
} satisfies Routes;
