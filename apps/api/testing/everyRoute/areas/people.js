import { hr, managersAndHr, self, signedIn } from '../callers';

export const marks = {
  salary: { text: (world) => `${world}7654321`, readers: [...hr, ...self] },
};

const onePixelPng =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

export async function addRows({ members, marks, ids }) {
  await members.hr.patch(`/employees/${ids.employee}`, {
    baseSalary: marks.salary,
    salaryCurrency: 'IQD',
    leaveBalances: { vacation: 20 },
  });
  // They start later, so that no payroll run gives them records.
  const add = (name) =>
    members.hr.post('/employees', { orgId: ids.org, name, hireDate: '2099-01-01' });
  const [listed, former] = [await add('On the list'), await add('Was on the list')];
  await members.owner.delete(`/memberships/${former.membershipId}`);
  return {
    listedPerson: listed.id,
    formerPerson: former.id,
    photo: (await members.employee.put('/account/photo', { base64: onePixelPng })).photoId,
  };
}

// prettier-ignore
export function expectations(id) {
  const org = { orgId: id.org };
  return [
    ['PUT /account/photo', signedIn, { base64: onePixelPng }],
    ['DELETE /account/photo', signedIn],
    ['GET /people', managersAndHr, org],
    ['GET /photos', managersAndHr, org],
    ['GET /photos/{id}', [...managersAndHr, ...self], { id: id.photo, workspaceId: id.org }],
    ['GET /employees', hr, org],
    ['POST /employees', hr, { ...org, name: 'No account' }],
    ['POST /employees/import', hr, { ...org, fileName: 'staff.csv', base64: btoa('Name\nImported') }],
    ['DELETE /employees/{id}', hr, { id: id.listedPerson }],
    ['POST /employees/{id}/return', hr, { id: id.formerPerson }],
    ['GET /employees/{id}', [...managersAndHr, ...self], { id: id.employee }],
    ['PATCH /employees/{id}', hr, { id: id.employee, jobTitle: 'Clerk', leaveBalances: { sick: 3 } }],
  ];
}

export const ownRecordChanges = (id, { employeeId }) => [
  ['PATCH /employees/{id}', { id: employeeId, baseSalary: '9000' }],
  ['PATCH /employees/{id}', { id: employeeId, lastDay: '2099-01-01' }],
  ['PATCH /employees/{id}', { id: employeeId, hireDate: '2020-01-01' }],
  ['PATCH /employees/{id}', { id: employeeId, leaveBalances: { vacation: 99 } }],
];
