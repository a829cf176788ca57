import { editedFigures, isSameAmount } from '@ttpm/domain/payroll/lines';
import { leftOver, overtimeOnOffer } from '@ttpm/domain/payroll/pay';
import type { PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import type { TableColumn } from '@/components/ui/Table';
import { Text } from '@/components/ui/Text';
import { useQueue } from '@/stores/queue';
import { hoursOf, overtimeMinutesOf, useWording, type Wording } from './explain';
import { useMayEdit } from './LineDetails';

/** What HR should look at on a draft's line before paying it. */
function marksOf(line: Payslip, { t }: Wording): string[] {
  if (line.status !== 'draft') return [];
  const { absences, missingCheckOuts, differences } = line;
  return [
    !isSameAmount(leftOver(line, line.currency), '0') && t('marks.leftOver'),
    differences.length > 0 && t('marks.earlierMonth'),
    Object.keys(editedFigures(line)).length > 0 && t('marks.edited'),
    overtimeOnOffer(line).minutes > 0 && t('marks.overtime'),
    absences > 0 && t('absences', { days: absences }),
    missingCheckOuts > 0 && t('missingCheckOuts', { days: missingCheckOuts }),
  ].filter((mark) => mark !== false);
}

function useMarks(line: Payslip): string {
  const wording = useWording();
  const isUnsent = useQueue(({ commands }) =>
    commands.some(({ recordId }) => recordId === line.id),
  );
  const marks = marksOf(line, wording);
  return (isUnsent ? [wording.t('marks.unsent'), ...marks] : marks).join(' · ');
}

interface RowProps {
  line: Payslip;
  onOpen: (line: Payslip) => void;
  onEdit: (line: Payslip) => void;
}

export function LineRow({ line, onOpen, onEdit }: RowProps) {
  const { t, money } = useWording();
  const { employeeId, employeeName: name, hours } = line;
  const marks = useMarks(line);
  const worked = hours && {
    worked: hoursOf(hours.workedMinutes),
    scheduled: hoursOf(hours.scheduledMinutes),
  };
  return (
    <ListRow
      title={name}
      caption={marks || (worked ? t('hours.short', worked) : undefined)}
      captionTone={marks ? 'warning' : undefined}
      start={<Avatar name={name} employeeId={employeeId} />}
      end={<Text variant="strong">{money.show(line.net, line.currency)}</Text>}
      onPress={() => onOpen(line)}
      action={
        <IconButton
          icon="edit-2"
          tone="link"
          label={t('editLine', { name })}
          disabled={!useMayEdit()(line)}
          onPress={() => onEdit(line)}
        />
      }
    />
  );
}

function NameCell({ line }: { line: Payslip }) {
  const marks = useMarks(line);
  return (
    <Column gap="none" grow>
      <Text numberOfLines={1}>{line.employeeName}</Text>
      {marks !== '' && (
        <Text variant="caption" tone="warning" numberOfLines={1}>
          {marks}
        </Text>
      )}
    </Column>
  );
}

/** `18,680,000 IQD` for each currency. */
export const totalsInWords = ({ totals }: PayrollRun, { money }: Wording) =>
  totals.map(({ net, currency }) => money.show(net, currency));

/** The hours make way for an open line, which shows them itself. */
export function useLineColumns(run: PayrollRun | null | undefined, isLineOpen: boolean) {
  const wording = useWording();
  const { t, money } = wording;
  const figure = (
    key: string,
    title: string,
    sortValue: (line: Payslip) => number,
    cell: (line: Payslip) => string,
  ): TableColumn<Payslip> => ({ key, title, numeric: true, sortValue, cell });
  const hours = (key: 'scheduled' | 'worked' | 'overtime', minutesOf: (line: Payslip) => number) =>
    figure(key, t(`hours.${key}`), minutesOf, (line) =>
      line.hours ? hoursOf(minutesOf(line)) : '—',
    );
  const amount = (key: 'base' | 'allowances' | 'deductions') =>
    figure(
      key,
      t(`fields.${key}`),
      (line) => Number(line[key]),
      (line) => money.amount(line[key], line.currency),
    );

  const hourColumns = [
    hours('scheduled', (line) => line.hours?.scheduledMinutes ?? 0),
    hours('worked', (line) => line.hours?.workedMinutes ?? 0),
    hours('overtime', overtimeMinutesOf),
  ];
  const columns: TableColumn<Payslip>[] = [
    {
      key: 'name',
      title: t('name'),
      share: isLineOpen ? 1.8 : 2.6,
      cell: (line) => <NameCell line={line} />,
      sortValue: ({ employeeName }) => employeeName,
      total: t('payslips', { people: run?.payslips.length ?? 0 }),
    },
    ...(isLineOpen ? [] : [...hourColumns, amount('base')]),
    amount('allowances'),
    amount('deductions'),
    figure(
      'unpaidDays',
      t('fields.unpaidDays'),
      (line) => line.unpaidDays,
      (line) => String(line.unpaidDays),
    ),
    {
      ...figure(
        'net',
        t('net'),
        (line) => Number(line.net),
        (line) => money.show(line.net, line.currency),
      ),
      share: 1.5,
      total: run && totalsInWords(run, wording).join('\n'),
    },
  ];
  return columns;
}
