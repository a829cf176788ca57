import { zodResolver } from '@hookform/resolvers/zod';
import { spanForm, type LeaveRequest } from '@ttpm/domain/leave/schemas';
import { workingDates } from '@ttpm/domain/schedule/workCalendar';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Card, Fact, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLeaveCalendar, useLeaveEdits } from '@/hooks/leave/useLeave';
import { useLeaveSpan, type LeaveChange } from './LeaveCard';

interface Props {
  request: LeaveRequest;
  onClose: () => void;
}

function ShortenSheet({ request, onClose }: Props) {
  const { t } = useTranslation('leave');
  const { shorten } = useLeaveEdits();
  const { startDate: min, endDate: max } = request;
  const form = useForm({
    resolver: zodResolver(spanForm),
    defaultValues: { startDate: min, endDate: max },
  });
  const { startDate, endDate } = form.watch();
  const { calendar } = useLeaveCalendar(request, request.employeeId);
  const workdays = startDate <= endDate ? workingDates(calendar, startDate, endDate).length : 0;
  const days = Math.min(request.days, workdays);
  const within = { grow: true, control: form.control, min, max };
  return (
    <FormSheet
      title={t('shortenTitle')}
      submitLabel={t('shorten')}
      form={form}
      onSubmit={(span) => shorten(request, span, days)}
      onClose={onClose}
    >
      <Line title={request.employeeName} caption={useLeaveSpan(request)} />
      <Row wrap gap="md">
        <DateField {...within} name="startDate" label={t('fields.startDate')} />
        <DateField {...within} name="endDate" label={t('fields.endDate')} />
      </Row>
      <Card>
        <Fact label={t('takesAbout')} value={t('workingDays', { count: days })} />
      </Card>
      <Text tone="secondary">{t('shortenHint')}</Text>
    </FormSheet>
  );
}

function CancelSheet({ request, onClose }: Props) {
  const { t } = useTranslation('leave');
  const { cancel } = useLeaveEdits();
  return (
    <ConfirmSheet
      danger
      title={t('cancelTitle')}
      message={useLeaveSpan(request)}
      confirmLabel={t('cancelLeave')}
      cancelLabel={t('keep')}
      onConfirm={() => cancel(request)}
      onClose={onClose}
    />
  );
}

export function ChangeSheet({ step, ...props }: LeaveChange & Props) {
  return step === 'shorten' ? <ShortenSheet {...props} /> : <CancelSheet {...props} />;
}
