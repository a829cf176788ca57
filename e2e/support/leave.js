const inBaghdad = new Intl.DateTimeFormat('en-CA', { timeZone: 'Asia/Baghdad' });

export const today = () => inBaghdad.format(new Date());

/** The date that lies some days after the first Sunday of a month, counted from this month. */
export function afterFirstSunday(months, days = 0) {
  const [year, month] = today().split('-').map(Number);
  const date = new Date(Date.UTC(year, month - 1 + months, 1));
  date.setUTCDate(1 + ((7 - date.getUTCDay()) % 7) + days);
  return date.toISOString().slice(0, 10);
}

/** A company whose employee earns 1,000 USD and has five days of vacation. */
export async function staffedCompany(server, roles) {
  const company = await server.company(['employee', ...roles]);
  const { orgId, owner, employee } = company;
  await owner.patch(`/employees/${employee.employeeId}`, {
    baseSalary: '1000',
    salaryCurrency: 'USD',
    leaveBalances: { vacation: 5, sick: 0 },
  });
  const ask = (type, startDate, endDate) =>
    employee.post('/leave', { orgId, type, startDate, endDate });
  return {
    ...company,
    home: `/w/${orgId}`,
    ask,
    grant: async (...request) => owner.post(`/leave/${(await ask(...request)).id}/approve`),
  };
}
