import { addDays, weekdayOf } from '@ttpm/domain/calendar';
import { isolate } from '@ttpm/domain/direction';
import { headsOn, type RotaCell, type RotaRow } from '@ttpm/domain/schedule/week';
import type { Wording } from '@/hooks/files/wording';
import { datesOfWeek } from '@/hooks/schedule/useRota';
import { inHours, stretches } from '@/hooks/schedule/useShiftWords';
import type { Printout } from '@/services/print/printout';

interface Week {
  orgName: string;
  weekStart: string;
  rows: RotaRow[];
  holidays: Record<string, string>;
}

const lines = (...texts: (string | undefined)[]) => texts.filter(Boolean).join('\n');

/** A week of the rota for the wall. Cells hold only times, so that most people take one line. */
export function rotaPrintout(week: Week, { textsOf, format, fullDate }: Wording): Printout {
  const { orgName, weekStart, rows, holidays } = week;
  const t = textsOf('schedule');
  const dates = datesOfWeek(weekStart);
  const dayName = (date: string) => `${format.weekday(weekdayOf(date))} ${Number(date.slice(8))}`;
  const centred = (title: string, share: number) => ({ title, share, align: 'center' as const });

  function inWords({ state, shift }: RotaCell): string {
    if (shift) return lines(...stretches(shift));
    return state === 'no_shift' || state === 'not_employed' ? '' : t(`states.${state}`);
  }
  const people = rows.map(({ person, cells, minutes }) => [
    person.name,
    ...cells.map(inWords),
    String(inHours(minutes)),
  ]);
  const heads = [t('rota.heads'), ...dates.map((date) => String(headsOn(rows, date))), ''];

  const legend = rows
    .flatMap(({ cells }) => cells)
    .flatMap(({ shift }) => (shift ? `${isolate(shift.name)} ${stretches(shift).join(' ')}` : []));

  return {
    name: `${t('rota.title')} ${weekStart}`,
    landscape: true,
    from: orgName,
    title: t('rota.title'),
    subtitle: t('words.dates', { from: fullDate(weekStart), to: fullDate(addDays(weekStart, 6)) }),
    table: {
      grid: true,
      columns: [
        { title: t('people.label'), share: 1.9 },
        ...dates.map((date) => centred(lines(dayName(date), holidays[date]), 1)),
        centred(t('rota.hours'), 0.55),
      ],
      rows: [...people, heads],
    },
    notes: [{ text: [...new Set(legend)].join(' · ') }],
  };
}
