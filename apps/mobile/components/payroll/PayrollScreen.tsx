import { monthOf } from '@ttpm/domain/calendar';
import type { PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { Sheet } from '@/components/ui/Sheet';
import { ErrorNote } from '@/components/ui/States';
import { MonthStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { usePayrollRun } from '@/hooks/payroll/usePayroll';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useWording } from './explain';
import { LineDetails } from './LineDetails';
import { LineRow, totalsInWords, useLineColumns } from './LineRows';
import { LineSheet } from './LineSheet';
import { RunActions, RunObstacles } from './RunActions';

function Status({ run: { status, sentToBooksAt } }: { run: PayrollRun }) {
  const { t } = useWording();
  const isFinal = status === 'processed';
  return (
    <Row wrap>
      <Badge
        tone={isFinal ? 'good' : 'warning'}
        icon={isFinal ? 'lock' : 'edit-3'}
        label={t(`status.${status}`)}
      />
      {sentToBooksAt && <Badge tone="link" label={t('books.sent')} />}
    </Row>
  );
}

export function PayrollScreen() {
  const { t } = useTranslation(['payroll', 'common']);
  const wording = useWording();
  const isWide = useIsWide();
  const [month, setMonth] = useState(monthOf(wording.format.today()));
  const [openId, setOpenId] = useState<string>();
  const [editing, setEditing] = useState<Payslip>();
  const [refusal, setRefusal] = useState<{ month: string; error: unknown }>();
  const query = usePayrollRun(month);
  const run = query.data;
  const open = run?.payslips.find(({ id }) => id === openId);
  const columns = useLineColumns(run, open !== undefined);

  const onOpen = useCallback(({ id }: Payslip) => setOpenId(id), []);
  const close = () => setOpenId(undefined);
  const renderItem = useCallback(
    (line: Payslip) => <LineRow line={line} onOpen={onOpen} onEdit={setEditing} />,
    [onOpen],
  );
  const status = run && <Status run={run} />;
  const stepper = <MonthStepper month={month} onChange={setMonth} />;
  const actions = (
    <RunActions
      key={month}
      month={month}
      run={run}
      onCalculated={(error) => setRefusal({ month, error })}
    />
  );
  const details = open && <LineDetails line={open} onEdit={() => setEditing(open)} />;
  const editor = editing && <LineSheet line={editing} onClose={() => setEditing(undefined)} />;
  const aside = open && (
    <Card>
      <Line
        title={open.employeeName}
        end={<IconButton icon="x" label={t('common:close')} onPress={close} />}
      />
      {details}
    </Card>
  );

  return (
    <>
      <RecordList
        dense
        title={t('common:destinations.payroll')}
        action={
          isWide ? (
            <Row wrap style={styles.controls}>
              {status}
              <View style={styles.stepper}>{stepper}</View>
              {actions}
            </Row>
          ) : (
            status
          )
        }
        list={{ ...query, data: run === null ? [] : run?.payslips }}
        empty={{ icon: 'dollar-sign', message: t(run ? 'errors.payroll_empty' : 'notCalculated') }}
        renderItem={renderItem}
        table={{ columns, onOpen, openId, aside }}
      >
        {!isWide && (
          <>
            {stepper}
            {actions}
            {!!run?.totals.length && (
              <Text variant="strong">{totalsInWords(run, wording).join(' · ')}</Text>
            )}
          </>
        )}
        <ErrorNote error={refusal?.month === month ? refusal.error : undefined} />
        <RunObstacles month={month} run={run} />
      </RecordList>
      {open && !isWide ? (
        <Sheet title={open.employeeName} onClose={close}>
          {details}
          {editor}
        </Sheet>
      ) : (
        editor
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexShrink: 1 },
  stepper: { width: 250 },
});
