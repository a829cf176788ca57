import { changes, editedFields, editKind, type ById, type Effects } from '../editKind';
import type { Employee } from './schemas';

export const peopleEdits = {
  changeEmployee: editKind({
    route: 'PATCH /employees/:id',
    does: 'change',
    areas: ['people', 'attendance', 'leave', 'payroll'],
    records: 'GET /employees',
    fields: editedFields<Employee>({
      types: {
        name: 'text',
        jobTitle: 'text',
        email: 'text',
        phone: 'text',
        hireDate: 'date',
        lastDay: 'date',
        baseSalary: 'money',
        salaryCurrency: 'choice',
        'leaveBalances.vacation': 'number',
        'leaveBalances.sick': 'number',
      },
      together: [['baseSalary', 'salaryCurrency']],
      secret: ['baseSalary', 'salaryCurrency', 'email', 'phone'],
    }),
  }),
};

/** For the directory's entries, and for one's own record, which may hold fewer fields. */
export const employeeEffects = <Item extends Employee>(): Effects<
  typeof peopleEdits,
  ById<Item>
> => ({
  changeEmployee: changes((employee, { input }) => ({
    ...employee,
    ...input,
    email: input.email === undefined ? employee.email : (input.email ?? ''),
    leaveBalances: { ...employee.leaveBalances, ...input.leaveBalances },
  })),
});
