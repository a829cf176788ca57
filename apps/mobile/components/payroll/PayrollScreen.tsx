import { monthOf } from '@ttpm/domain/calendar';
import type { PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Badge, Note } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { ErrorNote } from '@/components/ui/States';
import { MonthStepper } from '@/components/ui/Stepper';
import { useCalculate, useHasUnsentPay, usePayrollRun } from '@/hooks/payroll/usePayroll';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { Breakdown, Warnings } from './Breakdown';
import { LineSheet } from './LineSheet';
import { ExcludedPeople, ProcessSheet, Totals } from './RunSummary';

function LineCard({ line, onEdit }: { line: Payslip; onEdit: (line: Payslip) => void }) {
  const { t } = useTranslation('payroll');
  const { id, employeeId, employeeName: name, status } = line;
  const isOwn = !mayActOn(useWorkspace(), employeeId);
  return (
    <Card>
      <Line
        title={name}
        caption={isOwn && status === 'draft' ? t('ownLine') : undefined}
        start={<Avatar name={name} employeeId={employeeId} />}
        end={
          <IconButton
            icon="edit-2"
            tone="link"
            label={t('editLine', { name })}
            disabled={isOwn || status !== 'draft'}
            onPress={() => onEdit(line)}
          />
        }
      />
      <Warnings line={line} />
      <Breakdown line={line} />
      <SyncMark recordId={id} />
    </Card>
  );
}

function RunActions({ month, run }: { month: string; run: PayrollRun | null | undefined }) {
  const { t } = useTranslation('payroll');
  const calculate = useCalculate();
  const hasUnsentPay = useHasUnsentPay();
  const [isProcessing, setProcessing] = useState(false);
  const isBlocked = !calculate.isOnline || hasUnsentPay;
  // A refusal shows below the buttons.
  const onCalculate = () => calculate.run(month).catch(() => undefined);
  return (
    <>
      <Row wrap>
        <Button
          grow
          kind={run && !run.outdated ? 'tinted' : 'filled'}
          icon="refresh-cw"
          label={t('calculate')}
          busy={calculate.isRunning}
          disabled={isBlocked}
          onPress={onCalculate}
        />
        {run?.status === 'draft' && (
          <Button
            grow
            icon="check"
            label={t('process')}
            disabled={isBlocked || run.outdated}
            onPress={() => setProcessing(true)}
          />
        )}
      </Row>
      <ErrorNote error={calculate.error} />
      {isBlocked && (
        <Note tone="warning" label={t(calculate.isOnline ? 'waitsForEdits' : 'needsConnection')} />
      )}
      {run?.outdated && <Note tone="warning" label={t('errors.payroll_outdated')} />}
      {run && isProcessing && <ProcessSheet run={run} onClose={() => setProcessing(false)} />}
    </>
  );
}

export function PayrollScreen() {
  const { t } = useTranslation(['payroll', 'common']);
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(format.today()));
  const [editing, setEditing] = useState<Payslip>();
  const query = usePayrollRun(month);
  const run = query.data;
  const isFinal = run?.status === 'processed';

  return (
    <>
      <RecordList
        title={t('common:destinations.payroll')}
        subtitle={
          run?.processedAt
            ? t('processedAt', { time: format.dateTime(run.processedAt) })
            : undefined
        }
        action={
          run && (
            <Badge
              tone={isFinal ? 'good' : 'warning'}
              icon={isFinal ? 'lock' : 'edit-3'}
              label={t(`status.${run.status}`)}
            />
          )
        }
        list={{ ...query, data: run === null ? [] : run?.payslips }}
        empty={{ icon: 'dollar-sign', message: t(run ? 'errors.payroll_empty' : 'notCalculated') }}
        renderItem={(line) => <LineCard line={line} onEdit={setEditing} />}
      >
        <MonthStepper month={month} onChange={setMonth} />
        <RunActions key={month} month={month} run={run} />
        {run && <Totals run={run} />}
        {run && <ExcludedPeople run={run} />}
      </RecordList>
      {editing && <LineSheet line={editing} onClose={() => setEditing(undefined)} />}
    </>
  );
}
