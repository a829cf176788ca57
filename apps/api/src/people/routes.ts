import type { peopleContract } from '@ttpm/domain/people/contract';
import { byOrgId, byRecord, byWorkspaceId, ownWorkspace } from '../http/locate';
import type { Handlers } from '../http/route';
import { deleteEmployee } from '../organizations/departures';
import { addEmployee, bringBack } from './addPeople';
import { listEmployees, readEmployee, updateEmployee } from './employees';
import { prepareImport } from './import/importPeople';
import { listPortraits, readPhoto, setPhoto } from './photos';

export const peopleRoutes: Handlers<typeof peopleContract> = {
  'GET /employees': { workspace: byOrgId, run: listEmployees },
  'POST /employees': { workspace: byOrgId, run: addEmployee },
  'POST /employees/import': { workspace: byOrgId, prepare: prepareImport },
  'GET /employees/:id': { workspace: byRecord('employees'), run: readEmployee },
  'PATCH /employees/:id': { workspace: byRecord('employees'), run: updateEmployee },
  'DELETE /employees/:id': { workspace: byRecord('employees'), run: deleteEmployee },
  'POST /employees/:id/return': { workspace: byRecord('employees'), run: bringBack },
  'PUT /account/photo': {
    workspace: ownWorkspace,
    run: (context, { base64 }) => setPhoto(context, base64),
  },
  'DELETE /account/photo': { workspace: ownWorkspace, run: (context) => setPhoto(context) },
  'GET /photos': { workspace: byOrgId, run: listPortraits },
  'GET /photos/:id': { workspace: byWorkspaceId, run: readPhoto },
};
