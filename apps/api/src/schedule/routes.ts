import type { scheduleContract } from '@ttpm/domain/schedule/contract';
import { readPage, wholePage } from '../database/paging';
import { byOrgId, byRecord } from '../http/locate';
import type { Handlers } from '../http/route';
import { personToRead } from './access';
import { createHoliday, deleteHoliday, editHoliday, selectHolidays } from './holidays';
import { changeRoster, listRoster, removeAssignment } from './roster';
import { repeatRota, setRotaDays } from './rotaDays';
import { listRota, readSheet } from './rotaReads';
import { createShift, deleteShift, editShift, listShifts } from './shifts';
import { createSwap, deleteSwap, editSwap, listSwaps } from './swaps';
import { loadWorkCalendar } from './workCalendar';

export const scheduleRoutes: Handlers<typeof scheduleContract> = {
  'GET /work-calendar': {
    workspace: byOrgId,
    run: async (context, { from, to, employeeId }) =>
      loadWorkCalendar(context, { from, to, employeeId: await personToRead(context, employeeId) }),
  },
  'GET /shifts': {
    workspace: byOrgId,
    run: async (context) => wholePage(await listShifts(context)),
  },
  'POST /shifts': { workspace: byOrgId, run: createShift },
  'PATCH /shifts/:id': { workspace: byRecord('shifts'), run: editShift },
  'DELETE /shifts/:id': { workspace: byRecord('shifts'), run: deleteShift },
  'GET /roster': {
    workspace: byOrgId,
    run: async (context) => wholePage(await listRoster(context)),
  },
  'POST /roster': {
    workspace: byOrgId,
    run: async (context, input) => wholePage(await changeRoster(context, input)),
  },
  'DELETE /roster': { workspace: byOrgId, run: removeAssignment },
  'GET /rota': { workspace: byOrgId, run: listRota },
  'PUT /rota': {
    workspace: byOrgId,
    run: async (context, input) => wholePage(await setRotaDays(context, input)),
  },
  'POST /rota/repeat': { workspace: byOrgId, run: repeatRota },
  'GET /rota/sheet': { workspace: byOrgId, run: readSheet },
  'GET /shift-swaps': {
    workspace: byOrgId,
    run: async (context) => wholePage(await listSwaps(context)),
  },
  'POST /shift-swaps': { workspace: byOrgId, run: createSwap },
  'PATCH /shift-swaps/:id': { workspace: byRecord('shiftSwaps'), run: editSwap },
  'DELETE /shift-swaps/:id': { workspace: byRecord('shiftSwaps'), run: deleteSwap },
  'GET /holidays': {
    workspace: byOrgId,
    run({ db }, { orgId, from, to, ...page }) {
      let holidays = selectHolidays(db, orgId);
      if (from) holidays = holidays.where('date', '>=', from);
      if (to) holidays = holidays.where('date', '<=', to);
      return readPage(holidays, page, ['date']);
    },
  },
  'POST /holidays': { workspace: byOrgId, run: createHoliday },
  'PATCH /holidays/:id': { workspace: byRecord('holidays'), run: editHoliday },
  'DELETE /holidays/:id': { workspace: byRecord('holidays'), run: deleteHoliday },
};
