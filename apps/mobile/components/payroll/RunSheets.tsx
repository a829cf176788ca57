// The steps that act on a whole run, each of which asks first.
import { zodResolver } from '@hookform/resolvers/zod';
import { isSameAmount, paymentOf } from '@ttpm/domain/payroll/lines';
import { overtimeOnOffer, totalsOf } from '@ttpm/domain/payroll/pay';
import { paySettingsForm, type PayrollRun } from '@ttpm/domain/payroll/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { PdfSheet } from '@/components/files/PdfButton';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Figure } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import {
  useAddAllOvertime,
  useDiscard,
  useProcess,
  useSendToBooks,
} from '@/hooks/payroll/usePayroll';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useWording } from './explain';
import { useMayEdit } from './LineDetails';
import { signatureSheet } from './printouts';

interface Props {
  run: PayrollRun;
  onClose: () => void;
}

function Totals({ totals }: Pick<PayrollRun, 'totals'>) {
  const { t, money } = useWording();
  return (
    <Row gap="md" wrap>
      {totals.map(({ currency, net, people }) => (
        <Figure
          key={currency}
          label={t('total', { currency: money.currency(currency), people })}
          value={money.amount(net, currency)}
          style={{ minWidth: 150 }}
        />
      ))}
    </Row>
  );
}

export const linesWithOvertime = ({ payslips }: PayrollRun) =>
  payslips.filter((line) => overtimeOnOffer(line).minutes > 0);

const linesOf = ({ payslips }: PayrollRun) =>
  payslips.map((line) => line.id + paymentOf(line)).join();

/** Refuses to process if the lines have changed since the sheet opened. */
export function ProcessSheet({ run, onClose }: Props) {
  const { t, format } = useWording();
  const process = useProcess(run);
  const [runAtOpening] = useState(run);
  const hasChanged = run.outdated || linesOf(run) !== linesOf(runAtOpening);
  const cautions = {
    withoutSalary: run.leftOut.filter(({ reason }) => reason === 'no_salary').length,
    overtimeNotAdded: linesWithOvertime(run).length,
    notEntered: run.payslips.filter(({ differences }) =>
      differences.some(({ byHand, isWaived }) => byHand && !isWaived),
    ).length,
  };
  return (
    <ConfirmSheet
      title={t('processTitle', { month: format.month(run.month) })}
      message={t('processMessage')}
      confirmLabel={t('process')}
      disabled={!process.isOnline || hasChanged}
      onConfirm={() => process.run()}
      onClose={onClose}
    >
      <Totals totals={runAtOpening.totals} />
      {hasChanged && <Note tone="danger" label={t('draftChanged')} />}
      {run.isAttendanceOpen && <Note tone="warning" label={t('cautions.attendanceOpen')} />}
      {(['withoutSalary', 'overtimeNotAdded', 'notEntered'] as const).map(
        (key) =>
          cautions[key] > 0 && (
            <Note
              key={key}
              tone="warning"
              label={t(`cautions.${key}`, { people: cautions[key] })}
            />
          ),
      )}
    </ConfirmSheet>
  );
}

export function OvertimeSheet({ run, onClose }: Props) {
  const { t } = useWording();
  const add = useAddAllOvertime(run);
  const offered = linesWithOvertime(run);
  const lines = offered.filter(useMayEdit());
  const totals = totalsOf(lines.map((line) => ({ ...line, net: overtimeOnOffer(line).amount })));
  return (
    <ConfirmSheet
      title={t('overtime.addAll')}
      message={t('overtime.howPriced', { rate: offered[0]?.overtime.rate ?? '' })}
      confirmLabel={t('overtime.confirm')}
      disabled={!add.isOnline || lines.length === 0}
      onConfirm={() => add.run()}
      onClose={onClose}
    >
      <Totals totals={totals} />
      {lines.length < offered.length && <Note icon="lock" label={t('ownLine')} />}
    </ConfirmSheet>
  );
}

export function BooksSheet({ run, onClose }: Props) {
  const { t, money } = useWording();
  const send = useSendToBooks(run);
  const earners = totalsOf(run.payslips.filter(({ net }) => !isSameAmount(net, '0')));
  return (
    <ConfirmSheet
      title={t('books.send')}
      message={t('books.message')}
      confirmLabel={t('books.confirm')}
      disabled={!send.isOnline}
      onConfirm={() => send.run()}
      onClose={onClose}
    >
      <Totals totals={earners} />
      {earners.map(
        ({ currency, people }) =>
          people === 1 && (
            <Note
              key={currency}
              tone="warning"
              label={t('books.oneEarner', { currency: money.currency(currency) })}
            />
          ),
      )}
    </ConfirmSheet>
  );
}

export function SignaturesSheet({ run, onClose }: Props) {
  const { t } = useWording();
  const { name } = useWorkspace();
  return (
    <PdfSheet
      label={t('print.signatureSheet')}
      print={(language) => signatureSheet(run, name, language)}
      onClose={onClose}
    />
  );
}

export function DiscardSheet({ run, onClose }: Props) {
  const { t, format } = useWording();
  const discard = useDiscard(run);
  return (
    <ConfirmSheet
      danger
      title={t('discardTitle', { month: format.month(run.month) })}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      disabled={!discard.isOnline}
      onConfirm={() => discard.run()}
      onClose={onClose}
    />
  );
}

interface RateProps {
  rate: string;
  onSave: (rate: string) => unknown;
  onClose: () => void;
}

export function OvertimeRateSheet({ rate, onSave, onClose }: RateProps) {
  const { t } = useWording();
  const form = useForm({
    resolver: zodResolver(paySettingsForm),
    defaultValues: { overtimeRate: rate },
  });
  return (
    <FormSheet
      needsConnection
      title={t('fields.overtimeRate')}
      form={form}
      onSubmit={({ overtimeRate }) => onSave(overtimeRate)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="overtimeRate"
        label={t('overtime.times')}
        hint={t('overtime.rateHint')}
        inputMode="decimal"
      />
    </FormSheet>
  );
}
