// A person's fields as forms hold them. Each schema gives them back as the server stores them.
import { z } from 'zod';
import { phone } from '../accounts/schemas';
import { currencyCode, date, email } from '../fields';
import { roundMoney } from '../money/amounts';
import { checkAmount, positiveAmount } from '../money/schemas';
import { newInvite } from '../organizations/schemas';
import { toAsciiDigits } from '../text';
import { employeeChanges } from './schemas';

const blankAsNull = z.string().transform((typed) => typed.trim() || null);

const details = employeeChanges
  .pick({ name: true, jobTitle: true, hireDate: true })
  .required()
  .extend({
    email: blankAsNull.pipe(email.nullable()).transform((address) => address ?? ''),
    phone: phone.transform((number) => number || null),
  });

/** A balance that is overdrawn passes, so that it does not stand in the way of other changes. */
const typedDays = z
  .string()
  .overwrite((typed) => toAsciiDigits(typed).trim())
  .regex(/^-?\d{1,3}$/, 'not_whole_days')
  .transform(Number);

export const employeeForm = details.extend({
  lastDay: date.nullable(),
  leaveBalances: z.object({ vacation: typedDays, sick: typedDays }),
});

export const newPersonForm = details
  .extend({
    hasStartDate: z.boolean(),
    baseSalary: blankAsNull.pipe(positiveAmount().nullable()),
    salaryCurrency: currencyCode,
    invitesNow: z.boolean(),
    role: newInvite.shape.role,
  })
  .superRefine(({ hasStartDate, hireDate, baseSalary, salaryCurrency }, context) => {
    if (baseSalary) checkAmount(context, ['baseSalary'], baseSalary, salaryCurrency);
    if (hasStartDate && !hireDate) {
      context.addIssue({ code: 'custom', message: 'required', path: ['hireDate'] });
    }
  })
  .transform(({ hasStartDate, hireDate, baseSalary, ...values }) => ({
    ...values,
    hireDate: hasStartDate ? hireDate : null,
    baseSalary: baseSalary && roundMoney(baseSalary, values.salaryCurrency),
  }));
