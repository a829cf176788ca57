import { Refusal } from '@ttpm/domain/refusal';
import { compiled, type Slots } from '../database/compiled';
import type { Sql } from '../database/database';
import { ownEmployeeId } from '../http/actor';
import type { ReadContext } from '../http/context';

const findSetting = compiled((db, { employeeId }: Slots<{ employeeId: string }>) =>
  db.selectFrom('kioskOnlyPeople').select('since').where('employeeId', '=', employeeId),
);

export async function isKioskOnly(db: Sql, employeeId: string): Promise<boolean> {
  return (await findSetting(db, { employeeId })).length > 0;
}

/** A tap that was made before the setting, and waited on the phone, still counts. */
export async function checkMayTapOnPhone({ db, actor }: ReadContext, at: string): Promise<void> {
  const [setting] = await findSetting(db, { employeeId: ownEmployeeId(actor) });
  if (setting && at >= setting.since) {
    throw new Refusal('kiosk_only', 'You check in and out at the kiosk.');
  }
}
