import { zodResolver } from '@hookform/resolvers/zod';
import { shiftFields, type Shift } from '@ttpm/domain/schedule/schemas';
import { checkShiftTimes } from '@ttpm/domain/schedule/shiftTimes';
import { toAsciiDigits } from '@ttpm/domain/text';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, TimeField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { week, WeekdaysField } from '@/components/forms/WeekdaysField';
import { Note } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useScheduleEdits } from '@/hooks/schedule/useSchedule';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { DeleteButton } from './DeleteButton';

const shiftForm = shiftFields.extend({
  graceMinutes: z
    .string()
    .overwrite((typed) => toAsciiDigits(typed).trim())
    .regex(/^\d*$/, 'not_minutes')
    .transform(Number)
    .pipe(shiftFields.shape.graceMinutes),
});

export function ShiftSheet({ shift, onClose }: { shift?: Shift; onClose: () => void }) {
  const { t } = useTranslation('schedule');
  const { weekend } = useWorkspace();
  const { saveShift, deleteShift } = useScheduleEdits();
  const form = useForm({
    resolver: zodResolver(shiftForm),
    defaultValues: {
      name: shift?.name ?? '',
      start: shift?.start ?? '09:00',
      end: shift?.end ?? '17:00',
      graceMinutes: String(shift?.graceMinutes ?? 10),
      workingDays: shift?.workingDays ?? week.filter((day) => !weekend.includes(day)),
    },
  });
  const { control } = form;

  return (
    <FormSheet
      title={t(shift ? 'shifts.edit' : 'shifts.add')}
      form={form}
      onSubmit={(values) => {
        checkShiftTimes(values);
        return saveShift(shift, values);
      }}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('shifts.name')} autoFocus={!shift} />
      <Row wrap gap="md">
        <TimeField grow control={control} name="start" label={t('fields.start')} />
        <TimeField grow control={control} name="end" label={t('fields.end')} />
      </Row>
      <TextField
        control={control}
        name="graceMinutes"
        inputMode="numeric"
        label={t('fields.graceMinutes')}
        hint={t('shifts.graceHint')}
      />
      <WeekdaysField control={control} name="workingDays" label={t('fields.workingDays')} />
      {shift && (
        <>
          <Note label={t('shifts.editHint')} />
          <DeleteButton
            name={shift.name}
            message={t('shifts.deleteMessage')}
            onDelete={() => deleteShift(shift).then(onClose)}
          />
        </>
      )}
    </FormSheet>
  );
}
