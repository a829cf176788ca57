import { hr, leaders, members, signedIn } from '../callers';

export async function addRows({ members: { owner } }) {
  return { emptyOrg: (await owner.post('/organizations', { name: 'Nobody else' })).id };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  const invitee = { orgId: id.org, email: 'new@example.com', name: 'New' };
  return [
    ['GET /workspaces', signedIn],
    ['POST /organizations', signedIn, { name: 'Another' }],
    ['GET /organizations/{id}', members, { id: id.org }],
    ['PATCH /organizations/{id}', leaders, { id: id.org, timeZone: 'Asia/Dubai', weekend: [5] }],
    ['PATCH /organizations/{id}', ['owner'], { id: id.emptyOrg, localCurrency: 'JOD' }],
    ['PATCH /organizations/{id}', ['owner'], { id: id.org, localCurrency: 'JOD' }, 422],
    ['POST /organizations/{id}/transfer', ['owner'], { id: id.org, membershipId: id.membership }],
    ['DELETE /organizations/{id}', ['owner'], { id: id.emptyOrg }],
    ['DELETE /organizations/{id}', ['owner'], { id: id.org }, 422],
    ['GET /invites', signedIn],
    ['POST /invites', hr, { ...invitee, role: 'employee' }],
    ['POST /invites', hr, { ...invitee, role: 'employee', employeeId: id.listedPerson }],
    ['POST /invites', leaders, { ...invitee, role: 'accountant' }],
    ['POST /invites', ['owner'], { ...invitee, role: 'admin' }],
    ['POST /invites/{id}/accept', ['invited'], { id: id.invite }],
    ['POST /invites/{id}/decline', ['invited'], { id: id.invite }],
    ['POST /organizations/{id}/leave', members, { id: id.org }, { owner: 422 }],
    ['GET /memberships', leaders, org],
    ['PATCH /memberships/{id}', leaders, { id: id.membership, role: 'manager' }],
    ['PATCH /memberships/{id}', ['owner'], { id: id.membership, role: 'admin' }],
    ['DELETE /memberships/{id}', leaders, { id: id.membership }],
    ['DELETE /memberships/{id}', ['owner'], { id: id.invite }],
  ];
}

export const ownRecordChanges = (id, { membershipId }) => [
  ['PATCH /memberships/{id}', { id: membershipId, role: 'hr' }],
];
