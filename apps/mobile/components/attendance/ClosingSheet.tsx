import { zodResolver } from '@hookform/resolvers/zod';
import { withReason } from '@ttpm/domain/attendance/inputs';
import type { Closing, MonthStatus } from '@ttpm/domain/attendance/sheets';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Fact } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useMonthClosing } from '@/hooks/attendance/useMonthClosing';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages } from '@/hooks/workspaces/useWorkspace';

const unsettledKinds = ['requests', 'missingCheckOuts', 'unconfirmed', 'overtime'] as const;

interface Props {
  month: string;
  onClose: () => void;
}

function Closings({ closings }: { closings: Closing[] }) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const lines = closings.flatMap(
    ({ closedAt, closedByName, reopenedAt, reopenedByName, reason }) => [
      ...(reopenedAt
        ? [
            t('closing.reopenedBy', {
              name: reopenedByName ?? '',
              time: format.dateTime(reopenedAt),
              reason: reason ?? '',
            }),
          ]
        : []),
      t('closing.closedBy', { name: closedByName, time: format.dateTime(closedAt) }),
    ],
  );
  return lines.map((line, index) => (
    <Text key={index} variant="caption" tone="secondary">
      {line}
    </Text>
  ));
}

function Unsettled({
  unsettled,
  onLeave,
}: Pick<MonthStatus, 'unsettled'> & { onLeave: () => void }) {
  const { t } = useTranslation('attendance');
  const pages = usePages();
  const kinds = unsettledKinds.filter((kind) => unsettled[kind] > 0);
  if (kinds.length === 0)
    return <Note tone="good" icon="check-circle" label={t('closing.allSettled')} />;
  function openAttention() {
    onLeave();
    pages.open('team-attendance/attention');
  }
  return (
    <Card edge="warning">
      <Text variant="strong">{t('closing.unsettled')}</Text>
      {kinds.map((kind) => (
        <Fact
          key={kind}
          label={t(`attention.${kind}`)}
          value={String(unsettled[kind])}
          tone="warning"
        />
      ))}
      <Text variant="caption" tone="secondary">
        {t('closing.ifUnsettled')}
      </Text>
      <Button kind="tinted" label={t('closing.settleFirst')} onPress={openAttention} />
    </Card>
  );
}

export function CloseMonthSheet({ month, onClose }: Props) {
  const { t } = useTranslation('attendance');
  const { status, close } = useMonthClosing(month);
  return (
    <FormSheet
      needsConnection
      title={t('closing.closeTitle', { month: useFormat().month(month) })}
      submitLabel={t('closing.close')}
      form={useForm()}
      onSubmit={() => close.run()}
      onClose={onClose}
    >
      <Text>{t('closing.explains')}</Text>
      <QueryView query={status}>
        {({ unsettled, closings }) => (
          <>
            <Unsettled unsettled={unsettled} onLeave={onClose} />
            <Closings closings={closings} />
          </>
        )}
      </QueryView>
    </FormSheet>
  );
}

export function ReopenMonthSheet({ month, onClose }: Props) {
  const { t } = useTranslation('attendance');
  const { status, reopen } = useMonthClosing(month);
  const form = useForm({ resolver: zodResolver(withReason), defaultValues: { reason: '' } });
  return (
    <FormSheet
      needsConnection
      title={t('closing.reopenTitle', { month: useFormat().month(month) })}
      submitLabel={t('closing.reopen')}
      form={form}
      onSubmit={({ reason }) => reopen.run(reason)}
      onClose={onClose}
    >
      <Text>{t('closing.reopenExplains')}</Text>
      <TextField multiline control={form.control} name="reason" label={t('fields.reason')} />
      <Closings closings={status.data?.closings ?? []} />
    </FormSheet>
  );
}
