import { nameKey } from '@ttpm/domain/people/identity';
import { importFields, importLimits, type ImportField } from '@ttpm/domain/people/importLimits';
import { foldForSearch } from '@ttpm/domain/text';
import { currencyMarks } from './currencies';
import type { Row, Sheet } from './sheets';

const nameParts =
  "first name, given name, middle name, father's name, الاسم الأول, اسم الأب, اسم الجد";

const knownHeadings: Record<ImportField, string> = {
  name: `name, names, full name, employee, employee name, staff, staff name, staff member, worker,
    worker name, person, الاسم, الأسماء,
    الاسم الكامل, الاسم الثلاثي, الاسم الرباعي, الاسم واللقب, الاسم الرباعي واللقب, اسم الموظف,
    الموظف, اسم العامل, العامل, اسم المنتسب, ناو, ${nameParts}`,
  familyName: 'last name, surname, family name, اللقب, اسم العائلة',
  email: `email, mail, email address, work email, البريد, البريد الإلكتروني, بريد إلكتروني,
    عنوان البريد الإلكتروني, الإيميل, إيميل`,
  phone: `phone, phone number, phone no, mobile, mobile number, mobile no, mobile phone, tel,
    telephone, cell, contact number, whatsapp, الهاتف, هاتف, رقم الهاتف, الموبايل, موبايل,
    رقم الموبايل, الجوال, رقم الجوال, التلفون, رقم التلفون, النقال`,
  jobTitle: `job title, job, title, position, role, designation, occupation, الوظيفة, المهنة,
    المنصب, المسمى الوظيفي, العنوان الوظيفي, الصفة`,
  hireDate: `hire date, hired, hired on, date hired, date of hire, hiring date, start date, started,
    starting date, join date, joined, joining date, date joined, date of joining, employment date,
    تاريخ التعيين, تاريخ المباشرة, تاريخ التوظيف, تاريخ الالتحاق, تاريخ البدء, تاريخ بدء العمل, المباشرة`,
  baseSalary: `salary, base salary, basic salary, pay, base pay, basic pay, wage, wages, الراتب, راتب,
    الراتب الأساسي, الراتب الاسمي, المرتب, الأجر`,
  salaryCurrency: 'currency, salary currency, العملة, عملة الراتب',
  vacationDays: `vacation, vacation balance, leave, annual leave, leave balance, holidays,
    رصيد الإجازات, رصيد الإجازة, الإجازات, الإجازة السنوية, الإجازات السنوية, الإجازة الاعتيادية,
    الإجازات الاعتيادية, أيام الإجازة`,
  sickDays: `sick, sick leave, sick balance, sick leave balance, الإجازات المرضية, الإجازة المرضية,
    رصيد الإجازات المرضية, المرضية`,
};

/** Words that change nothing. "Annual" or "daily" beside a salary would, so they are not here. */
const asides = /\b(monthly|per month|days|left|optional|in|dd|mm|yyyy|yy)\b|الشهري|شهريا|ايام/g;

const keyOf = (heading: string) =>
  nameKey(
    foldForSearch(heading).replaceAll('_', ' ').replace(currencyMarks, '').replace(asides, ''),
  );

const fieldByKey = new Map(
  importFields.flatMap((field) =>
    knownHeadings[field].split(',').map((heading) => [keyOf(heading), field] as const),
  ),
);

export const fieldOf = (heading: string) =>
  heading.length > 60 ? null : (fieldByKey.get(keyOf(heading)) ?? null);

const partKeys = new Set(nameParts.split(',').map(keyOf));

export const isWholeName = (heading: string) =>
  fieldOf(heading) === 'name' && !partKeys.has(keyOf(heading));

/** Titles and export details come before the headings, but never this many rows of them. */
const rowsSearched = 30;

export interface Layout {
  sheet: Sheet;
  /** Missing when no row names a field. */
  headings?: Row;
  /** How many different fields the headings name. */
  known: number;
  /** Rows with more cells than the headings, which a wrong separator gives. */
  overlong: number;
}

/** Alone, "Worker" or "Staff" is as likely a job or a title, so a single heading must say "name". */
function countKnown({ cells }: Row): number {
  const known = cells.slice(0, importLimits.columns).filter(fieldOf);
  const count = new Set(known.map(fieldOf)).size;
  return count > 1 || known.some((cell) => /name|اسم/.test(keyOf(cell))) ? count : 0;
}

export function findLayout(sheet: Sheet): Layout {
  const counts = sheet.rows.slice(0, rowsSearched).map(countKnown);
  const known = Math.max(0, ...counts);
  const at = counts.indexOf(known);
  const [above, found] = [sheet.rows[at - 1], sheet.rows[at]];
  if (!found || known === 0) return { sheet, known: 0, overlong: 0 };

  // A heading that is merged across two rows has its text in the upper one.
  const cells = found.cells.map((cell, column) => {
    const upper = above?.cells[column] ?? '';
    return cell || (fieldOf(upper) ? upper : '');
  });
  const overlong = sheet.rows
    .slice(at)
    .filter((row) => row.cells.slice(cells.length).some(Boolean));
  return { sheet, headings: { ...found, cells }, known, overlong: overlong.length };
}
