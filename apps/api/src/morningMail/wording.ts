import type { Language } from '@ttpm/domain/accounts/schemas';
import { inDirectionOf, isolateIn } from '@ttpm/domain/direction';
import { wallTime } from '@ttpm/domain/zones';
import type { Mail } from '../mail/mailer';
import type { Report, Section, TaskLine } from './report';

const en = {
  locale: 'en-GB',
  subject: 'Your morning summary',
  intro: (organization: string, date: string) => `${organization}, ${date}`,
  overdue: 'Overdue',
  stuck: 'Stuck',
  missed: 'Missed routines',
  absent: 'Absent yesterday',
  unassigned: 'Unassigned',
  more: (count: number) => `and ${count} more`,
  allClear: 'Nothing is overdue, stuck or missed, and nobody was absent yesterday.',
  open: 'Open the app:',
  stop: 'To stop this mail, turn off “Morning mail” in Settings.',
};

const ar: typeof en = {
  locale: 'ar-IQ-u-nu-latn',
  subject: 'ملخّص الصباح',
  intro: (organization, date) => `${organization}، ${date}`,
  overdue: 'مهام متأخرة',
  stuck: 'مهام متعثّرة',
  missed: 'أعمال دورية فائتة',
  absent: 'الغائبون أمس',
  unassigned: 'غير مُسندة',
  more: (count) => `و${count} غير ذلك`,
  allClear: 'لا مهام متأخرة أو متعثّرة أو فائتة، ولم يغب أحد أمس.',
  open: 'افتح التطبيق:',
  stop: 'لإيقاف هذه الرسالة، أطفئ «بريد الصباح» في الإعدادات.',
};

interface Addressee {
  email: string;
  language: Language;
  orgName: string;
  link: string;
}

export function morningMail({ email, language, orgName, link }: Addressee, report: Report): Mail {
  const words = { en, ar }[language];
  /** Kept on one line, so that it can't pass for a heading. */
  const usersText = (text: string) => isolateIn(language, text.replace(/[\s\p{Cc}]+/gu, ' '));
  const days = new Intl.DateTimeFormat(words.locale, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    timeZone: 'UTC',
  });
  const showDate = (date: string) => days.format(new Date(date));

  function taskLine({ title, assigneeName }: TaskLine, detail: string | null) {
    const holder = assigneeName ? usersText(assigneeName) : words.unassigned;
    return [usersText(title), holder, ...(detail ? [detail] : [])].join(' · ');
  }
  function withDeadline(task: TaskLine) {
    const due = task.dueAt && wallTime(task.dueAt, report.timeZone);
    return taskLine(task, due ? `${showDate(due.date)} ${due.time}` : null);
  }
  const withReason = (task: TaskLine) =>
    taskLine(task, task.stuckReason && usersText(task.stuckReason));

  function section<Line>(
    heading: string,
    { count, lines }: Section<Line>,
    show: (line: Line) => string,
  ) {
    if (count === 0) return [];
    const more = count > lines.length ? [words.more(count - lines.length)] : [];
    return [`${heading} (${count})`, ...lines.map((line) => `- ${show(line)}`), ...more, ''];
  }

  const sections = [
    ...section(words.overdue, report.overdue, withDeadline),
    ...section(words.stuck, report.stuck, withReason),
    ...section(words.missed, report.missed, withDeadline),
    ...section(words.absent, report.absent, usersText),
  ];
  const lines = [
    words.intro(usersText(orgName), showDate(report.today)),
    '',
    ...(sections.length > 0 ? sections : [words.allClear, '']),
    words.open,
    link,
    '',
    words.stop,
  ];
  const text = lines.map((line) => inDirectionOf(language, line)).join('\n');

  const counts = (['overdue', 'stuck', 'missed', 'absent'] as const).map(
    (name) => `${report[name].count} ${name}`,
  );
  return {
    kind: 'notice',
    to: email,
    subject: `${words.subject}: ${showDate(report.today)}`,
    text,
    terminalLine: `Morning mail for ${email}: ${counts.join(', ')}`,
  };
}
