import { userSchema } from '@ttpm/domain/accounts/schemas';
import { byId, id, pageOf, pageQuery } from '@ttpm/domain/fields';
import {
  directoryEntrySchema,
  employeeChanges,
  employeeSchema,
  maxPhotoLength,
  newPhoto,
  photoSchema,
  portraitSchema,
} from '@ttpm/domain/people/schemas';
import { z } from 'zod';
import { byOrgId, byRecord, byWorkspaceId, ownWorkspace } from '../http/locate';
import { command, query } from '../http/route';
import { listEmployees, readEmployee, updateEmployee } from './employees';
import { listPortraits, readPhoto, setPhoto } from './photos';

export const peopleRoutes = [
  query({
    url: '/employees',
    summary: 'The directory, with pay',
    needs: 'managePay',
    workspace: byOrgId,
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(directoryEntrySchema),
    run: listEmployees,
  }),
  query({
    url: '/employees/:id',
    summary: 'An employee, with only the fields that the caller may see',
    needs: 'ownRecords',
    workspace: byRecord('employees'),
    params: byId,
    reply: employeeSchema,
    run: readEmployee,
  }),
  command({
    method: 'PATCH',
    url: '/employees/:id',
    summary: "Change an employee's job, pay or leave balances",
    needs: 'managePay',
    workspace: byRecord('employees'),
    params: byId,
    input: employeeChanges,
    reply: directoryEntrySchema,
    run: updateEmployee,
  }),
  command({
    method: 'PUT',
    url: '/account/photo',
    summary: "Set the caller's photo",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    input: newPhoto,
    bodyLimit: maxPhotoLength + 1000,
    reply: userSchema,
    run: (context, { base64 }) => setPhoto(context, base64),
  }),
  command({
    method: 'DELETE',
    url: '/account/photo',
    summary: "Remove the caller's photo",
    needs: 'ownTasks',
    workspace: ownWorkspace,
    reply: userSchema,
    run: (context) => setPhoto(context),
  }),
  query({
    url: '/photos',
    summary: 'Which colleagues have a photo',
    needs: 'seeColleagues',
    workspace: byOrgId,
    input: pageQuery.extend({ orgId: id }),
    reply: pageOf(portraitSchema),
    run: listPortraits,
  }),
  query({
    url: '/photos/:id',
    summary: "The caller's photo, or that of a colleague in the workspace",
    needs: 'ownTasks',
    workspace: byWorkspaceId,
    params: byId,
    input: z.object({ workspaceId: id }),
    reply: photoSchema,
    run: readPhoto,
  }),
];
