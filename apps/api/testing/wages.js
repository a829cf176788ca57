/** A company founded on 1 February 2027, whose employee earns 900 USD and has 5 + 2 days of leave. */
export async function wagesCompany(server, roles = []) {
  const at = (date) => server.setTime(`2027-${date}T09:00:00Z`);
  at('02-01');
  const company = await server.company(['manager', 'hr', 'employee', ...roles]);
  const { orgId, owner, hr, employee } = company;
  const setTerms = (terms, person = employee) =>
    owner.patch(`/employees/${person.employeeId}`, terms);
  await setTerms({
    baseSalary: '900',
    salaryCurrency: 'USD',
    leaveBalances: { vacation: 5, sick: 2 },
  });

  const ask = (type, from, to, person = employee) =>
    person.send('POST', '/leave', {
      orgId,
      type,
      startDate: `2027-${from}`,
      endDate: `2027-${to}`,
    });
  const calculate = (month) => hr.post('/payroll/calculate', { orgId, month: `2027-${month}` });
  /** A month can be processed once it has begun, so the clock moves there if it must. */
  function reach(month) {
    if (server.services.clock() < Date.parse(`2027-${month}-01`)) at(`${month}-01`);
  }
  return {
    ...company,
    reach,
    holiday: (date) => owner.post('/holidays', { orgId, date: `2027-${date}`, name: 'Holiday' }),
    /** Records a day that starts at 08:00 in Baghdad. */
    work: (date, hours = 8, person = employee) => {
      const checkIn = Date.parse(`2027-${date}T05:00:00Z`);
      return owner.post('/attendance/corrections', {
        employeeId: person.employeeId,
        date: `2027-${date}`,
        checkIn: new Date(checkIn).toISOString(),
        checkOut: new Date(checkIn + hours * 3_600_000).toISOString(),
        reason: 'From the paper sheet',
      });
    },
    /** Adds someone with no account, on 900 USD. */
    add: async (terms) => {
      const person = { orgId, name: 'New starter', baseSalary: '900', salaryCurrency: 'USD' };
      return { employeeId: (await owner.post('/employees', { ...person, ...terms })).id };
    },
    edit: (line, figures) => hr.patch(`/payslips/${line.id}`, figures),
    differences: () => hr.list(`/pay-differences?orgId=${orgId}`),
    at,
    setTerms,
    ask,
    calculate,
    grant: async (...request) => owner.post(`/leave/${(await ask(...request)).body.id}/approve`),
    balances: (person = employee) => person.get(`/leave/balances?orgId=${orgId}`),
    pay: async (month) => {
      reach(month);
      return hr.post(`/payroll/${(await calculate(month)).id}/process`);
    },
    lineOf: (run, person = employee) =>
      run.payslips.find(({ employeeId }) => employeeId === person.employeeId),
  };
}

export const statusesOf = (replies) => replies.map(({ status }) => status).sort();
