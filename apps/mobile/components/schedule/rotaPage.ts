import { addDays } from '@ttpm/domain/calendar';
import { headsOn, type RotaCell, type RotaRow } from '@ttpm/domain/schedule/week';
import { brand, palettes, tint } from '@/constants/theme';
import { datesOfWeek } from '@/hooks/schedule/useRota';
import type { ShiftWords } from '@/hooks/schedule/useShiftWords';
import type { Format } from '@/hooks/ui/useFormat';
import { currentLanguage, i18n } from '@/services/language/i18n';
import { markup } from '@/services/print/markup';

const { text, secondary } = palettes.light;

const style = markup`
  @page { size: A4; margin: 12mm; }
  body { margin: 0; color: ${text}; print-color-adjust: exact; -webkit-print-color-adjust: exact;
    font: 8pt/1.3 system-ui, -apple-system, Roboto, 'Noto Sans Arabic', sans-serif; }
  header { display: flex; justify-content: space-between; align-items: baseline; gap: 18pt;
    color: ${brand.navy}; margin-bottom: 8pt; }
  h1, h2 { margin: 0; font-size: 13pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { border: 0.5pt solid ${secondary}; padding: 2pt; text-align: center; overflow-wrap: anywhere; }
  tr { break-inside: avoid; page-break-inside: avoid; }
  tr > :first-child { width: 19%; text-align: start; }
  tr > :last-child { width: 7%; }
  small { display: block; font-size: 7pt; font-weight: 400; }
  .idle { color: ${secondary}; }
`;

interface Week {
  orgName: string;
  weekStart: string;
  rows: RotaRow[];
  holidays: Record<string, string>;
  colorOf: (shiftId: string) => string;
}

/** A week of the rota for the wall. Its dates repeat on every page, and it reads without colour. */
export function rotaPage(week: Week, format: Format, words: ShiftWords) {
  const { orgName, weekStart, rows, holidays, colorOf } = week;
  const t = i18n.getFixedT(null, 'schedule');
  const language = currentLanguage();
  const dates = datesOfWeek(weekStart);
  const title = `${t('rota.title')} · ${words.dates(weekStart, addDays(weekStart, 6))}`;
  const small = (line?: string) => markup`<small><bdi>${line ?? ''}</bdi></small>`;

  function cell({ state, shift }: RotaCell) {
    if (!shift) {
      const isNamed = state !== 'no_shift' && state !== 'not_employed';
      return markup`<td class="idle">${isNamed && t(`states.${state}`)}</td>`;
    }
    return markup`<td style="background: ${tint(colorOf(shift.id))}">
      <b><bdi>${shift.name}</bdi></b>${words.stretches(shift).map(small)}</td>`;
  }
  const people = rows.map(
    ({ person, cells, minutes }) => markup`<tr>
      <th><bdi>${person.name}</bdi>${small(person.jobTitle)}</th>
      ${cells.map(cell)}<td>${words.length(minutes)}</td>
    </tr>`,
  );
  const days = dates.map((date) => markup`<th>${format.day(date)}${small(holidays[date])}</th>`);
  const heads = dates.map((date) => markup`<th>${String(headsOn(rows, date))}</th>`);

  const html = markup`<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><title>${title}</title><style>${style}</style></head>
<body>
  <header><h1>${title}</h1><h2><bdi>${orgName}</bdi></h2></header>
  <table>
    <thead><tr><th>${t('people.label')}</th>${days}<th>${t('rota.hours')}</th></tr></thead>
    <tbody>${people}<tr><th>${t('rota.heads')}</th>${heads}<th></th></tr></tbody>
  </table>
</body>
</html>`.source;
  return { html, title };
}
