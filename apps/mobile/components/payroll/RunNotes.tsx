// What a run needs HR to know beyond its lines.
import { addMonths } from '@ttpm/domain/calendar';
import type { OpenDifference, PayrollRun } from '@ttpm/domain/payroll/schemas';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useDifferences } from '@/hooks/payroll/usePayroll';
import { Differences } from './Differences';
import { useWording, type Wording } from './explain';

/** Sheets don't virtualize, and a first import can name hundreds of people. */
const shownAtOnce = 50;

/** Months in a row are named by their first and last. */
function monthsInWords(months: string[], { t, format }: Wording): string {
  const firsts = months.filter((month) => !months.includes(addMonths(month, -1)));
  const lasts = months.filter((month) => !months.includes(addMonths(month, 1)));
  const spans = firsts.map((first, index) => [...new Set([first, lasts[index] ?? first])]);
  return spans
    .map((span) => span.map((month) => format.month(month)).join(' – '))
    .join(t('separator'));
}

interface Notes {
  run: PayrollRun;
  differences: OpenDifference[];
}

function NotesSheet({ run, differences, onClose }: Notes & { onClose: () => void }) {
  const wording = useWording();
  const { t, format } = wording;
  const [limit, setLimit] = useState(shownAtOnce);
  const section = run.status === 'draft' ? 'owedByLeftOut' : 'sinceProcessing';
  return (
    <Sheet title={t('notes.title')} onClose={onClose}>
      {differences.length > 0 && (
        <>
          <SectionLabel>{t(`notes.${section}`)}</SectionLabel>
          <Text tone="secondary">{t(`notes.${section}Hint`)}</Text>
          <Differences named items={differences.slice(0, limit)} />
        </>
      )}
      {run.missed.length > 0 && (
        <>
          <SectionLabel>{t('notes.missed')}</SectionLabel>
          <Text tone="secondary">{t('notes.missedHint')}</Text>
          {run.missed.slice(0, limit).map(({ employeeId, employeeName, months }) => (
            <Line key={employeeId} title={employeeName} caption={monthsInWords(months, wording)} />
          ))}
        </>
      )}
      {run.leftOut.length > 0 && <SectionLabel>{t('leftOut.title')}</SectionLabel>}
      {run.leftOut.slice(0, limit).map(({ employeeId, employeeName, reason, date }) => (
        <Line
          key={employeeId}
          title={employeeName}
          caption={t(`leftOut.${reason}`, { date: date ? format.date(date) : '' })}
        />
      ))}
      {[differences, run.missed, run.leftOut].some(({ length }) => length > limit) && (
        <Button
          kind="plain"
          label={t('notes.more')}
          onPress={() => setLimit(limit + shownAtOnce)}
        />
      )}
    </Sheet>
  );
}

/** A button that says what there is to see, and the sheet that shows it. */
export function RunNotes({ run }: { run: PayrollRun }) {
  const { t } = useWording();
  const [isOpen, setOpen] = useState(false);
  const isDraft = run.status === 'draft';
  const sinceProcessing = useDifferences({ month: run.month }, !isDraft).data ?? [];
  const differences = isDraft
    ? run.leftOut.flatMap(({ employeeId, employeeName, differences: own }) =>
        own.map((difference) => ({ ...difference, employeeId, employeeName })),
      )
    : sinceProcessing;
  const counts = {
    [isDraft ? 'overpaid' : 'changed']: differences.length,
    missed: run.missed.length,
    leftOut: run.leftOut.length,
  };
  const labels = (['changed', 'overpaid', 'missed', 'leftOut'] as const).flatMap((key) =>
    counts[key] ? [t(`notes.count.${key}`, { people: counts[key] })] : [],
  );
  if (labels.length === 0) return null;
  return (
    <>
      <Button
        kind="tinted"
        tone="warning"
        icon="alert-circle"
        label={labels.join(' · ')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <NotesSheet run={run} differences={differences} onClose={() => setOpen(false)} />}
    </>
  );
}
