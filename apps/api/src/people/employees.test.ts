import { describe, expect, test } from 'vitest';
import { startServer } from '../../testing/server';

const server = await startServer();
const everyRole = ['admin', 'manager', 'hr', 'accountant', 'employee'];
const company = await server.company(everyRole);
const { orgId, owner, admin, manager, hr, accountant, employee } = company;
const path = ({ employeeId }) => `/employees/${employeeId}`;

describe('the directory', () => {
  test('is for HR, admins and the owner', async () => {
    const statuses = {};
    for (const role of ['owner', ...everyRole]) {
      statuses[role] = (await company[role].send('GET', `/employees?orgId=${orgId}`)).status;
    }
    expect(statuses).toEqual({
      owner: 200,
      admin: 200,
      hr: 200,
      manager: 403,
      accountant: 403,
      employee: 403,
    });
  });

  test('pages by name, and keeps former members but not withdrawn invites', async () => {
    const { orgId, owner, hire } = await server.company([]);
    const invite = (name) =>
      owner.post('/invites', { orgId, email: `${name}@example.com`, name, role: 'employee' });
    await invite('Pending');
    await owner.delete(`/memberships/${(await invite('Mistake')).id}`);
    await owner.delete(`/memberships/${(await hire('employee', 'Former')).membershipId}`);

    const first = await owner.get(`/employees?orgId=${orgId}&limit=2`);
    const rest = await owner.list(`/employees?orgId=${orgId}&cursor=${first.nextCursor}`);
    expect([...first.items, ...rest].map(({ name, status }) => [name, status])).toEqual([
      ['Former', 'removed'],
      ['Pending', 'invited'],
      ['Test owner', 'active'],
    ]);
  });
});

describe('an employee record', () => {
  test('starts with no pay, no leave and no hire date', async () => {
    expect(await hr.get(path(await company.hire('employee')))).toMatchObject({
      baseSalary: null,
      hireDate: null,
      leaveBalances: { vacation: 0, sick: 0 },
    });
  });

  test('holds only the fields that its reader may see', async () => {
    await hr.patch(path(employee), { baseSalary: '1000.50', jobTitle: 'Driver' });
    const colleague = ['id', 'jobTitle', 'leaveBalances', 'name', 'orgId', 'status', 'version'];
    const own = await employee.get(path(employee));

    expect(await hr.get(path(employee))).toMatchObject({ baseSalary: '1000.50' });
    expect(Object.keys(await manager.get(path(employee))).sort()).toEqual(colleague);
    expect(own).toMatchObject({ jobTitle: 'Driver', email: employee.email, role: 'employee' });
    expect(JSON.stringify(own)).not.toMatch(/salary/i);
    expect((await accountant.send('GET', path(employee))).status).toBe(403);
    expect((await employee.send('GET', path(manager))).status).toBe(403);
  });

  test("is closed to another organization's owner", async () => {
    const { owner: outsider } = await server.company([]);
    expect((await outsider.send('GET', path(employee))).status).toBe(403);
    expect((await outsider.send('PATCH', path(employee), { jobTitle: 'x' })).status).toBe(403);
  });

  test('changes only the fields that are sent', async () => {
    const person = await company.hire('employee');
    await hr.patch(path(person), {
      hireDate: '2025-01-01',
      leaveBalances: { vacation: 5, sick: 3 },
    });
    expect(await hr.patch(path(person), { leaveBalances: { sick: 1 } })).toMatchObject({
      hireDate: '2025-01-01',
      leaveBalances: { vacation: 5, sick: 1 },
    });
    expect((await hr.patch(path(person), { hireDate: null })).hireDate).toBeNull();
  });

  test('takes a salary as typed, and writes it with the decimals of its currency', async () => {
    const record = path(await company.hire('employee'));
    const pay = async (changes) => (await hr.patch(record, changes)).baseSalary;
    expect(await pay({ baseSalary: '900' })).toBe('900.00');
    expect(await pay({ baseSalary: '٧٥٠٬٠٠٠', salaryCurrency: 'iqd' })).toBe('750000');
    expect(await pay({ baseSalary: null })).toBeNull();
  });

  test('has its terms changed by its own person only if that is the owner', async () => {
    const terms = [
      { baseSalary: '9000' },
      { salaryCurrency: 'IQD' },
      { hireDate: '2020-01-01' },
      { leaveBalances: { vacation: 90 } },
    ];
    for (const changes of terms) {
      expect((await hr.send('PATCH', path(hr), changes)).status).toBe(403);
      expect((await admin.send('PATCH', path(admin), changes)).status).toBe(403);
      expect((await owner.send('PATCH', path(owner), changes)).status).toBe(200);
    }
    expect((await hr.patch(path(hr), { jobTitle: 'People lead' })).jobTitle).toBe('People lead');
  });

  test('refuses an edit made from an older copy', async () => {
    const { version } = await hr.get(path(manager));
    await owner.patch(path(manager), { version, jobTitle: 'First' });
    expect(await hr.send('PATCH', path(manager), { version, jobTitle: 'Second' })).toMatchObject({
      status: 409,
      body: { current: { jobTitle: 'First', version: version + 1 } },
    });
  });

  test.each([
    [{ baseSalary: '-5' }, 400],
    [{ baseSalary: '10.005' }, 400],
    [{ baseSalary: 1000 }, 400],
    [{ leaveBalances: { vacation: 1.5 } }, 400],
    [{ leaveBalances: { sick: -1 } }, 400],
    [{ hireDate: '2027-02-30' }, 400],
    [{ name: '  ' }, 400],
    [{ salaryCurrency: 'EUR' }, 422],
    [{ baseSalary: '1000.50', salaryCurrency: 'IQD' }, 422],
  ])('refuses %j', async (changes, status) => {
    expect((await hr.send('PATCH', path(accountant), changes)).status).toBe(status);
  });
});
