import { z } from 'zod';
import { userSchema } from '../accounts/schemas';
import { deletedSchema, id, pageOf, pageQuery } from '../fields';
import type { Routes } from '../routes';
import { maxImportBytes } from './importLimits';
import {
  directoryEntrySchema,
  employeeChanges,
  employeeSchema,
  maxPhotoLength,
  newEmployee,
  newPhoto,
  photoSchema,
  portraitSchema,
} from './schemas';
import { importResult, staffImport } from './staffImport';

export const peopleContract = {
  'GET /employees': {
    summary: 'The directory, with pay',
    needs: 'managePay',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(directoryEntrySchema),
  },
  'POST /employees': {
    summary: 'Add someone to the staff list, with no account',
    needs: 'invite',
    input: newEmployee,
    reply: directoryEntrySchema,
  },
  'POST /employees/import': {
    summary: 'Add everyone in a spreadsheet, or nobody if it has a problem. Sends no mail',
    needs: 'invite',
    input: staffImport,
    bodyLimit: maxImportBytes * 1.5,
    reply: importResult,
  },
  'GET /employees/:id': {
    summary: 'An employee, with only the fields that the caller may see',
    needs: 'ownRecords',
    reply: employeeSchema,
  },
  'PATCH /employees/:id': {
    summary: "Change an employee's job, pay or leave balances",
    needs: 'managePay',
    input: employeeChanges,
    reply: directoryEntrySchema,
  },
  'DELETE /employees/:id': {
    summary: 'Delete someone who was added by mistake, and has no account and no records',
    needs: 'invite',
    reply: deletedSchema,
  },
  'POST /employees/:id/return': {
    summary: 'Put a former member back on the staff list, with no account',
    needs: 'invite',
    reply: directoryEntrySchema,
  },
  'PUT /account/photo': {
    summary: "Set the caller's photo",
    needs: 'signedIn',
    input: newPhoto,
    bodyLimit: maxPhotoLength + 1000,
    reply: userSchema,
  },
  'DELETE /account/photo': {
    summary: "Remove the caller's photo",
    needs: 'signedIn',
    reply: userSchema,
  },
  'GET /photos': {
    summary: 'Which colleagues have a photo',
    needs: 'seeColleagues',
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(portraitSchema),
  },
  'GET /photos/:id': {
    summary: "The caller's photo, or that of a colleague in the workspace",
    needs: 'ownTasks',
    input: z.object({ workspaceId: id }),
    reply: photoSchema,
  },
} satisfies Routes;
