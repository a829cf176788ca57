import { monthOf } from '@ttpm/domain/calendar';
import type { PayrollRun } from '@ttpm/domain/payroll/schemas';
import { useState } from 'react';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Menu } from '@/components/ui/Menu';
import { ErrorNote } from '@/components/ui/States';
import {
  useCalculate,
  useExport,
  useHasUnsentPay,
  useOvertimeRate,
} from '@/hooks/payroll/usePayroll';
import { useWording } from './explain';
import { RunNotes } from './RunNotes';
import {
  BooksSheet,
  DiscardSheet,
  linesWithOvertime,
  OvertimeRateSheet,
  OvertimeSheet,
  ProcessSheet,
  SignaturesSheet,
} from './RunSheets';

const sheets = {
  process: ProcessSheet,
  overtime: OvertimeSheet,
  books: BooksSheet,
  discard: DiscardSheet,
  print: SignaturesSheet,
};

/** What can be done with a month. Give it the month as its key, so that no refusal outlives it. */
export function RunActions({ month, run }: { month: string; run: PayrollRun | null | undefined }) {
  const { t, format } = useWording();
  const [calculate, exportCsv, overtimeRate] = [
    useCalculate(),
    useExport(run?.id),
    useOvertimeRate(),
  ];
  const [step, setStep] = useState<keyof typeof sheets | 'rate'>();
  const close = () => setStep(undefined);
  const isBlocked = useHasUnsentPay() || !calculate.isOnline;
  const isDraft = run?.status === 'draft';
  const hasBegun = month <= monthOf(format.today());
  const overtime = isDraft ? linesWithOvertime(run).length : 0;
  const RunSheet = step && step !== 'rate' ? sheets[step] : undefined;
  // A refusal shows below the buttons.
  const ignore = () => undefined;

  return (
    <>
      <Row wrap>
        <Button
          kind={run && !run.outdated ? 'tinted' : 'filled'}
          icon="refresh-cw"
          label={t('calculate')}
          busy={calculate.isRunning}
          disabled={isBlocked}
          onPress={() => calculate.run(month).catch(ignore)}
        />
        {isDraft && (
          <Button
            icon="check"
            label={t('process')}
            disabled={isBlocked || run.outdated || !hasBegun}
            onPress={() => setStep('process')}
          />
        )}
        {run?.status === 'processed' && !run.sentToBooksAt && (
          <Button
            label={t('books.send')}
            disabled={!calculate.isOnline}
            onPress={() => setStep('books')}
          />
        )}
        <Menu
          label={t('more')}
          items={[
            !!run && {
              icon: 'printer',
              label: t('print.signatureSheet'),
              onPress: () => setStep('print'),
            },
            !!run && { ...exportCsv, disabled: exportCsv.disabled || isBlocked },
            {
              icon: 'clock',
              label: t('fields.overtimeRate'),
              disabled: !overtimeRate.rate,
              onPress: () => setStep('rate'),
            },
            isDraft && {
              icon: 'trash-2',
              tone: 'danger',
              label: t('discard'),
              disabled: isBlocked,
              onPress: () => setStep('discard'),
            },
          ]}
        />
        {overtime > 0 && (
          <Button
            kind="tinted"
            icon="plus"
            label={t('overtime.forAll', { people: overtime })}
            disabled={isBlocked}
            onPress={() => setStep('overtime')}
          />
        )}
        {run && <RunNotes run={run} />}
      </Row>
      <ErrorNote error={calculate.error} />
      {isBlocked && (
        <Note tone="warning" label={t(calculate.isOnline ? 'waitsForEdits' : 'needsConnection')} />
      )}
      {run?.outdated && <Note tone="warning" label={t('errors.payroll_outdated')} />}
      {isDraft && !hasBegun && <Note label={t('errors.payroll_not_begun')} />}
      {run && RunSheet && <RunSheet run={run} onClose={close} />}
      {step === 'rate' && overtimeRate.rate && (
        <OvertimeRateSheet rate={overtimeRate.rate} onSave={overtimeRate.save} onClose={close} />
      )}
    </>
  );
}
