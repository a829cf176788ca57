import { zodResolver } from '@hookform/resolvers/zod';
import {
  spanProblem,
  leaveForm,
  leaveType,
  type LeaveForm,
  type LeaveRequest,
} from '@ttpm/domain/leave/schemas';
import { checkBalance, checkNoOverlap, daysAvailable } from '@ttpm/domain/leave/rules';
import { calendarOnly, countRequest } from '@ttpm/domain/leave/counting';
import { workingDates } from '@ttpm/domain/schedule/workCalendar';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, SegmentsField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Card, Fact } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useBalances, useLeaveCalendar, useLeaveEdits } from '@/hooks/leave/useLeave';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan } from '@/hooks/workspaces/useWorkspace';
import { showToast } from '@/stores/toast';

interface Props {
  /** Whose leave it is, if not one's own. */
  person?: { id: string; name: string };
  /** Their requests that this device knows of. */
  others?: LeaveRequest[];
  onClose: () => void;
}

export function RequestSheet({ person, others = [], onClose }: Props) {
  const { t } = useTranslation('leave');
  const today = useFormat().today();
  const { request } = useLeaveEdits();
  const balances = useBalances(person?.id);
  const approves = useCan('decideLeave') && person !== undefined;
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
  const { calendar, isExact } = useLeaveCalendar({ startDate, endDate }, person?.id);
  const days = isSpan ? workingDates(calendar, startDate, endDate).length : 0;
  const available = balances ? daysAvailable(balances, type) : null;

  /** Checks the rules on the device first, so that an offline request is not refused hours later. */
  async function save(values: LeaveForm) {
    checkNoOverlap(values, others);
    if (isExact) checkBalance(countRequest(values, calendarOnly(calendar)).length, available);
    await request(values, days, person);
    if (person) showToast(t('entered', { name: person.name }));
  }

  const types = leaveType.options.map((value) => ({ value, label: t(`values.type.${value}`) }));
  return (
    <FormSheet
      needsConnection={approves}
      title={person ? t('enterFor', { name: person.name }) : t('request')}
      submitLabel={t(approves ? 'saveApproved' : 'submit')}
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
      {person && !approves && <Note label={t('waitsForManager')} />}
    </FormSheet>
  );
}
