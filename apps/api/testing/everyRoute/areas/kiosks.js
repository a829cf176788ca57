import { randomUUID } from 'node:crypto';
import { managersAndHr, self } from '../callers';

const pin = '4071';

/** The porter has no account, and has just typed their PIN. */
export async function addRows({ members: { owner }, kiosk, ids }) {
  const { id: porter } = await owner.post('/employees', { orgId: ids.org, name: 'Test porter' });
  await owner.put(`/kiosk-access/${porter}/pin`, { pin });
  await owner.patch(`/kiosk-access/${porter}`, { kioskOnly: true });
  const kioskTap = randomUUID();
  await kiosk.post('/kiosk/pin-checks', { id: kioskTap, employeeId: porter, pin });
  return { kiosk: kiosk.id, porter, kioskTap };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  const tap = { id: id.kioskTap, employeeId: id.porter };
  return [
    ['GET /kiosks', managersAndHr, org],
    ['POST /kiosks', managersAndHr, { ...org, name: 'Back door' }],
    ['PATCH /kiosks/{id}', managersAndHr, { id: id.kiosk, name: 'Side door' }],
    ['DELETE /kiosks/{id}', managersAndHr, { id: id.kiosk }],
    ['POST /kiosks/{id}/pair', managersAndHr, { id: id.kiosk }],
    ['POST /kiosks/{id}/switch-off', managersAndHr, { id: id.kiosk }],
    ['GET /kiosk-access', managersAndHr, org],
    ['GET /kiosk-access/{id}', [...managersAndHr, ...self], { id: id.employee }],
    ['PATCH /kiosk-access/{id}', managersAndHr, { id: id.employee, kioskOnly: true }],
    ['PUT /kiosk-access/{id}/pin', [...managersAndHr, ...self], { id: id.employee, pin }],
    ['GET /kiosk/people', ['kiosk']],
    ['POST /kiosk/pin-checks', ['kiosk'], { ...tap, pin }],
    ['POST /kiosk/pin-changes', ['kiosk'], { tapId: tap.id, employeeId: id.porter, pin }],
    ['POST /kiosk/taps', ['kiosk'], { ...tap, kind: 'checkIn' }],
  ];
}

export const ownRecordChanges = (_id, { employeeId }) => [
  ['PATCH /kiosk-access/{id}', { id: employeeId, kioskOnly: false }],
];
