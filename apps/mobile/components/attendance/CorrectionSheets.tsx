import { zodResolver } from '@hookform/resolvers/zod';
import { withReason } from '@ttpm/domain/attendance/inputs';
import type { Day } from '@ttpm/domain/attendance/schemas';
import type { PersonDay } from '@ttpm/domain/attendance/sheets';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useServerNow } from '@/hooks/attendance/useClock';
import { useCorrections } from '@/hooks/attendance/useCorrections';
import { useRequestEdits } from '@/hooks/attendance/useRequests';
import { useFormat } from '@/hooks/ui/useFormat';
import { DayEditor } from './DayEditor';
import { ReasonField } from './ReasonField';

interface Props<Shown = PersonDay> {
  day: Shown;
  onClose: () => void;
}

export function RequestSheet(sheet: Props<Day>) {
  const { t } = useTranslation('attendance');
  const { request } = useRequestEdits();
  return (
    <DayEditor
      {...sheet}
      purpose="request"
      title={t('request.open')}
      submitLabel={t('request.send')}
      onSubmit={request}
    />
  );
}

export function CorrectionSheet({ day, onClose }: Props) {
  const { t } = useTranslation('attendance');
  const { correct } = useCorrections();
  return (
    <DayEditor
      purpose="correction"
      day={day}
      title={t('correct.title', { name: day.name })}
      submitLabel={t('correct.save')}
      onSubmit={(change) => correct(day, change)}
      onClose={onClose}
    />
  );
}

export function CheckOutSheet({ day, onClose }: Props) {
  const { t } = useTranslation('attendance');
  const { checkOut } = useCorrections();
  return (
    <ConfirmSheet
      title={t('checkOutFor.title', { name: day.name })}
      message={t('checkOutFor.message', { time: useFormat().time(useServerNow()) })}
      confirmLabel={t('taps.checkOut')}
      onConfirm={() => checkOut(day)}
      onClose={onClose}
    />
  );
}

export function ExcuseSheet({ day, onClose }: Props) {
  const { t } = useTranslation('attendance');
  const { excuse } = useCorrections();
  const form = useForm({ resolver: zodResolver(withReason), defaultValues: { reason: '' } });
  return (
    <FormSheet
      title={t('excuse.title', { name: day.name })}
      submitLabel={t('excuse.save')}
      form={form}
      onSubmit={({ reason }) => excuse(day, reason)}
      onClose={onClose}
    >
      <Text tone="secondary">{t('excuse.explains', { date: useFormat().day(day.date) })}</Text>
      <ReasonField control={form.control} name="reason" offers="excuse" />
    </FormSheet>
  );
}
