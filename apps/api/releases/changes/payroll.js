const withoutWithdrawn = (leftOut) =>
  leftOut
    .filter(({ reason }) => reason !== 'invite_withdrawn')
    .map(({ unsettledDays, ...person }) => ({ ...person, differences: [] }));

const withNoSalary = (payslips) =>
  payslips
    .filter(({ salary }) => salary === null)
    .map(({ employeeId }) => ({ employeeId, reason: 'no_salary' }));

export const changedAnswers = [
  {
    // Withdrawn invites are no longer named, and what a leaver has unsettled is now an amount.
    // June's draft carries May's leave in days and has lines of 0.00, so it needs calculating again.
    // It names the people of those lines, and no longer someone who left in April.
    path: /^\/payroll\/[\w-]+$/,
    update: (run) =>
      run.status === 'draft'
        ? { ...run, outdated: true, leftOut: withNoSalary(run.payslips) }
        : { ...run, leftOut: withoutWithdrawn(run.leftOut) },
  },
];
