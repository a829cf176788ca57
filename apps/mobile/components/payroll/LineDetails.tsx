import { isOwedToPerson, overtimeOnOffer } from '@ttpm/domain/payroll/pay';
import type { Payslip } from '@ttpm/domain/payroll/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { SyncMark } from '@/components/sync/SyncMark';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/Text';
import { useLineEdits } from '@/hooks/payroll/usePayroll';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { Breakdown } from './Breakdown';
import { hoursOf, nameDifference, unsigned, useWording } from './explain';
import { SharePayslip } from './SharePayslip';

/** Whether the user may change a line: it is a draft's, and not their own. */
export function useMayEdit() {
  const workspace = useWorkspace();
  return ({ status, employeeId }: Payslip) => status === 'draft' && mayActOn(workspace, employeeId);
}

interface TicksProps {
  line: Payslip;
  disabled: boolean;
}

function Overtime({ line, disabled }: TicksProps) {
  const { t, money } = useWording();
  const { tick } = useLineEdits(line);
  if (line.overtime.offers.length === 0) return null;
  const { minutes, amount } = overtimeOnOffer(line);
  const offer = { hours: hoursOf(minutes), amount: money.show(amount, line.currency) };
  return (
    <Button
      kind={minutes > 0 ? 'tinted' : 'plain'}
      icon={minutes > 0 ? 'plus' : 'minus'}
      label={minutes > 0 ? t('overtime.add', offer) : t('overtime.remove')}
      disabled={disabled}
      onPress={() => tick({ withOvertime: minutes > 0 })}
    />
  );
}

function EarlierMonths({ line, disabled }: TicksProps) {
  const wording = useWording();
  const { t, money } = wording;
  const { tick } = useLineEdits(line);
  if (line.differences.length === 0) return null;
  return (
    <Column gap="xs">
      <SectionLabel>{t('differences.onLine')}</SectionLabel>
      {line.differences.map((difference) => {
        const { id, amount, currency, byHand, isWaived } = difference;
        const values = {
          what: nameDifference(difference, wording),
          amount: money.show(unsigned(amount), currency),
        };
        return (
          <Checkbox
            key={id}
            label={t(isOwedToPerson(difference) ? 'why.owed' : 'why.overpaid', values)}
            caption={t(byHand ? 'differences.byHand' : 'differences.untickToWaive')}
            value={byHand ? isWaived : !isWaived}
            disabled={disabled}
            onChange={() => tick({ difference: { id, isWaived: !isWaived } })}
          />
        );
      })}
    </Column>
  );
}

function Absences({ line, disabled }: TicksProps) {
  const { t, format } = useWording();
  const { tick } = useLineEdits(line);
  if (line.absenceDates.length === 0) return null;
  return (
    <Column gap="none">
      <SectionLabel>{t('tickAbsences')}</SectionLabel>
      {line.absenceDates.map((date) => (
        <Checkbox
          key={date}
          label={format.day(date)}
          caption={line.excusedDates.includes(date) ? t('excused') : undefined}
          value={line.unpaid.absenceDates.includes(date)}
          disabled={disabled}
          onChange={(isUnpaid) => tick({ absence: { date, isUnpaid } })}
        />
      ))}
    </Column>
  );
}

/** One person's pay, explained. On a draft it also holds what HR can tick. */
export function LineDetails({ line, onEdit }: { line: Payslip; onEdit: () => void }) {
  const { t } = useWording();
  const ticks = { line, disabled: !useMayEdit()(line) };
  const isDraft = line.status === 'draft';
  return (
    <>
      <Breakdown line={line} />
      <SyncMark recordId={line.id} />
      {isDraft ? (
        <Button
          kind="tinted"
          icon="edit-2"
          label={t('edit')}
          disabled={ticks.disabled}
          onPress={onEdit}
        />
      ) : (
        <SharePayslip line={line} />
      )}
      {isDraft && (
        <>
          {ticks.disabled && <Note icon="lock" label={t('ownLine')} />}
          {line.missingCheckOuts > 0 && (
            <Note tone="warning" label={t('missingCheckOuts', { days: line.missingCheckOuts })} />
          )}
          <Overtime {...ticks} />
          <EarlierMonths {...ticks} />
          <Absences {...ticks} />
        </>
      )}
    </>
  );
}
