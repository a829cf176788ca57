import type { kioskContract } from '@ttpm/domain/kiosks/contract';
import { wholePage } from '../database/paging';
import { byOrgId, byRecord } from '../http/locate';
import type { Handlers } from '../http/route';
import { listAccess, readAccess, setKioskOnly, setPin } from './access';
import { readBoard } from './board';
import { addKiosk, changeKiosk, deleteKiosk, listKiosks, pairKiosk, renameKiosk } from './kiosks';
import { changePin, checkPin, takeKioskTap } from './taps';

const byKiosk = byRecord('kiosks');
const byEmployee = byRecord('employees');

export const kioskRoutes: Handlers<typeof kioskContract> = {
  'GET /kiosks': {
    workspace: byOrgId,
    run: async (context) => wholePage(await listKiosks(context)),
  },
  'POST /kiosks': { workspace: byOrgId, run: addKiosk },
  'PATCH /kiosks/:id': { workspace: byKiosk, run: renameKiosk },
  'DELETE /kiosks/:id': { workspace: byKiosk, run: deleteKiosk },
  'POST /kiosks/:id/pair': { workspace: byKiosk, keepsNoReply: true, run: pairKiosk },
  'POST /kiosks/:id/switch-off': {
    workspace: byKiosk,
    run: (context, { id }) => changeKiosk(context, id, { credentialHash: null }),
  },

  'GET /kiosk-access': { workspace: byOrgId, run: listAccess },
  'GET /kiosk-access/:id': { workspace: byEmployee, run: readAccess },
  'PATCH /kiosk-access/:id': { workspace: byEmployee, run: setKioskOnly },
  'PUT /kiosk-access/:id/pin': { workspace: byEmployee, recheck: readAccess, run: setPin },

  'GET /kiosk/people': { run: readBoard },
  'POST /kiosk/pin-checks': { run: checkPin },
  'POST /kiosk/pin-changes': { run: changePin },
  'POST /kiosk/taps': { run: takeKioskTap },
};
