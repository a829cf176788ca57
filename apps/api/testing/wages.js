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
  return {
    ...company,
    at,
    setTerms,
    ask,
    calculate,
    grant: async (...request) => owner.post(`/leave/${(await ask(...request)).body.id}/approve`),
    balances: (person = employee) => person.get(`/leave/balances?orgId=${orgId}`),
    pay: async (month) => hr.post(`/payroll/${(await calculate(month)).id}/process`),
    lineOf: (run, person = employee) =>
      run.payslips.find(({ employeeId }) => employeeId === person.employeeId),
  };
}

export const statusesOf = (replies) => replies.map(({ status }) => status).sort();
