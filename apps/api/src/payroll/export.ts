import type { Language } from '@ttpm/domain/accounts/schemas';
import { figure, toCsv, type Cell } from '@ttpm/domain/csv';
import type { Payslip } from '@ttpm/domain/payroll/schemas';
import type { ReadContext } from '../http/context';
import { readLines } from './lines';
import { readRunRow } from './queries';

const words = {
  en: {
    statuses: { draft: 'Draft', processed: 'Processed' },
    columns: [
      ...['Name', 'Month', 'Status', 'Currency'],
      ...['Base pay', 'Allowances', 'Deductions', 'Unpaid days', 'Net pay'],
      ...['Scheduled hours', 'Worked hours', 'Overtime hours paid', 'Note'],
    ],
  },
  ar: {
    statuses: { draft: 'مسودة', processed: 'معتمد' },
    columns: [
      ...['الاسم', 'الشهر', 'الحالة', 'العملة'],
      ...['الراتب الأساسي', 'المخصصات', 'الاستقطاعات', 'أيام بلا راتب', 'صافي الراتب'],
      ...['ساعات الدوام المقررة', 'ساعات العمل', 'الساعات الإضافية المدفوعة', 'ملاحظة'],
    ],
  },
};

const toHours = (minutes?: number) =>
  minutes === undefined ? null : Math.round((minutes * 100) / 60) / 100;

function cellsOf(line: Payslip, language: Language): Cell[] {
  const { hours, overtime } = line;
  const overtimeMinutes = overtime.offers.reduce((sum, offer) => sum + offer.addedMinutes, 0);
  return [
    ...[
      line.employeeName,
      figure(line.month),
      words[language].statuses[line.status],
      line.currency,
    ],
    ...[line.base, line.allowances, line.deductions].map(figure),
    ...[line.unpaidDays, figure(line.net)],
    ...[hours?.scheduledMinutes, hours?.workedMinutes, overtimeMinutes].map(toHours),
    line.note,
  ];
}

export async function exportRun(
  { db }: ReadContext,
  { id, language }: { id: string; language: Language },
) {
  const { month, status } = await readRunRow(db, id);
  const rows = (await readLines(db, id)).map((line) => cellsOf(line, language));
  return {
    fileName: `payroll-${month}${status === 'draft' ? '-draft' : ''}.csv`,
    csv: toCsv([words[language].columns, ...rows]),
  };
}
