import { monthOf } from '@ttpm/domain/calendar';
import type { PayrollRun, Payslip } from '@ttpm/domain/payroll/schemas';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { Sheet } from '@/components/ui/Sheet';
import { MonthStepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { usePayrollRun } from '@/hooks/payroll/usePayroll';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useWording } from './explain';
import { LineDetails } from './LineDetails';
import { LineRow, totalsInWords, useLineColumns } from './LineRows';
import { LineSheet } from './LineSheet';
import { RunActions } from './RunActions';

function Status({ run: { status, sentToBooksAt } }: { run: PayrollRun }) {
  const { t } = useWording();
  const isFinal = status === 'processed';
  return (
    <>
      <Badge
        tone={isFinal ? 'good' : 'warning'}
        icon={isFinal ? 'lock' : 'edit-3'}
        label={t(`status.${status}`)}
      />
      {sentToBooksAt && <Badge tone="link" label={t('books.sent')} />}
    </>
  );
}

export function PayrollScreen() {
  const { t } = useTranslation(['payroll', 'common']);
  const wording = useWording();
  const isWide = useIsWide();
  const [month, setMonth] = useState(monthOf(wording.format.today()));
  const [openId, setOpenId] = useState<string>();
  const [editing, setEditing] = useState<Payslip>();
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
          <Row>
            {run && isWide && <Status run={run} />}
            <View style={{ width: 220 }}>
              <MonthStepper month={month} onChange={setMonth} />
            </View>
          </Row>
        }
        list={{ ...query, data: run === null ? [] : run?.payslips }}
        empty={{ icon: 'dollar-sign', message: t(run ? 'errors.payroll_empty' : 'notCalculated') }}
        renderItem={renderItem}
        table={{ columns, onOpen, openId, aside }}
      >
        <RunActions key={month} month={month} run={run} />
        {run && !isWide && (
          <Row wrap>
            <Status run={run} />
            <Text variant="strong">{totalsInWords(run, wording).join(' · ')}</Text>
          </Row>
        )}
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
