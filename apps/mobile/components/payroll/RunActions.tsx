import { monthOf } from '@ttpm/domain/calendar';
import type { PayrollRun } from '@ttpm/domain/payroll/schemas';
import { useState } from 'react';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Menu } from '@/components/ui/Menu';
import { useIsOnline } from '@/hooks/data/useOnline';
import {
  useCalculate,
  useExport,
  useHasUnsentPay,
  useIsRunBehind,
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

interface Props {
  month: string;
  run: PayrollRun | null | undefined;
}

/** Why a month can't be calculated or processed just now. */
export function RunObstacles({ month, run }: Props) {
  const { t, format } = useWording();
  const [isOnline, hasUnsentPay] = [useIsOnline(), useHasUnsentPay()];
  const isEarly = run?.status === 'draft' && month > monthOf(format.today());
  return (
    <>
      {(hasUnsentPay || !isOnline) && (
        <Note tone="warning" label={t(isOnline ? 'waitsForEdits' : 'needsConnection')} />
      )}
      {run?.outdated && <Note tone="warning" label={t('errors.payroll_outdated')} />}
      {isEarly && <Note label={t('errors.payroll_not_begun')} />}
    </>
  );
}

/** `onCalculated` gets the refusal, if there was one. */
export function RunActions({
  month,
  run,
  onCalculated,
}: Props & { onCalculated: (error?: unknown) => void }) {
  const { t, format } = useWording();
  const [calculate, exportCsv, overtimeRate] = [
    useCalculate(),
    useExport(run?.id),
    useOvertimeRate(),
  ];
  const [step, setStep] = useState<keyof typeof sheets | 'rate'>();
  const close = () => setStep(undefined);
  const isBehind = useIsRunBehind(run?.id);
  const isBlocked = useHasUnsentPay() || isBehind || !calculate.isOnline;
  const isDraft = run?.status === 'draft';
  const hasBegun = month <= monthOf(format.today());
  const overtime = isDraft ? linesWithOvertime(run).length : 0;
  const RunSheet = step && step !== 'rate' ? sheets[step] : undefined;

  return (
    <>
      <Row wrap>
        <Button
          kind={run && !run.outdated ? 'tinted' : 'filled'}
          icon="refresh-cw"
          label={t('calculate')}
          busy={calculate.isRunning}
          disabled={isBlocked}
          onPress={() => calculate.run(month).then(() => onCalculated(), onCalculated)}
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
      {run && RunSheet && <RunSheet run={run} onClose={close} />}
      {step === 'rate' && overtimeRate.rate && (
        <OvertimeRateSheet rate={overtimeRate.rate} onSave={overtimeRate.save} onClose={close} />
      )}
    </>
  );
}
