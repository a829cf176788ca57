import { zodResolver } from '@hookform/resolvers/zod';
import {
  spanProblem,
  leaveForm,
  leaveType,
  type LeaveForm,
  type LeaveRequest,
} from '@ttpm/domain/leave/schemas';
import { checkBalance, checkNoOverlap, countLeave, daysAvailable } from '@ttpm/domain/leave/rules';
import { workingDates } from '@ttpm/domain/schedule/workCalendar';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, SegmentsField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Card, Fact } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useLeaveEdits, useOwnBalances, useOwnCalendar } from '@/hooks/leave/useLeave';
import { useFormat } from '@/hooks/ui/useFormat';

export function RequestSheet({ others, onClose }: { others: LeaveRequest[]; onClose: () => void }) {
  const { t } = useTranslation('leave');
  const today = useFormat().today();
  const { request } = useLeaveEdits();
  const balances = useOwnBalances();
  const form = useForm({
    resolver: zodResolver(leaveForm),
    defaultValues: { type: 'vacation', startDate: today, endDate: today, reason: '' },
  });
  const { control, setValue } = form;
  const [type, startDate, endDate] = form.watch(['type', 'startDate', 'endDate']);
  useEffect(() => {
    if (endDate < startDate) setValue('endDate', startDate);
  }, [startDate, endDate, setValue]);

  const isSpan = spanProblem(startDate, endDate) === undefined;
  const { calendar, isExact } = useOwnCalendar(startDate, endDate, isSpan);
  const days = isSpan ? workingDates(calendar, startDate, endDate).length : 0;
  const available = balances ? daysAvailable(balances, type) : null;

  /** Checks the rules on the device first, so that an offline request is not refused hours later. */
  function save(values: LeaveForm) {
    checkNoOverlap(values, others);
    if (isExact) checkBalance(countLeave(calendar, values).length, available);
    return request(values, days);
  }

  const types = leaveType.options.map((value) => ({ value, label: t(`values.type.${value}`) }));
  return (
    <FormSheet
      title={t('request')}
      submitLabel={t('submit')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <SegmentsField control={control} name="type" label={t('fields.type')} options={types} />
      <Row wrap gap="md">
        <DateField grow control={control} name="startDate" label={t('fields.startDate')} />
        <DateField
          grow
          control={control}
          name="endDate"
          label={t('fields.endDate')}
          min={startDate}
        />
      </Row>
      <Card>
        <Fact
          label={t(isExact ? 'takes' : 'takesAbout')}
          value={t('workingDays', { count: days })}
        />
        {available !== null && (
          <Fact
            label={t('available')}
            value={t('workingDays', { count: available })}
            tone={days > available ? 'danger' : 'good'}
          />
        )}
      </Card>
      <TextField multiline control={control} name="reason" label={t('fields.reason')} />
    </FormSheet>
  );
}
