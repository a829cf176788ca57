import { zodResolver } from '@hookform/resolvers/zod';
import { shiftFields, type Shift } from '@ttpm/domain/schedule/schemas';
import { checkShiftLength } from '@ttpm/domain/schedule/shiftTimes';
import { toAsciiDigits } from '@ttpm/domain/text';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Labelled, TextField, TimeField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { useScheduleEdits } from '@/hooks/schedule/useSchedule';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { DeleteButton } from './DeleteButton';

const week = [0, 1, 2, 3, 4, 5, 6];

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
  const format = useFormat();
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
  const { field: days, fieldState } = useController({ control, name: 'workingDays' });
  const toggle = (day: number) =>
    days.onChange(week.filter((each) => days.value.includes(each) !== (each === day)));

  return (
    <FormSheet
      title={t(shift ? 'shifts.edit' : 'shifts.add')}
      form={form}
      onSubmit={(values) => {
        checkShiftLength(values);
        return saveShift(shift, values);
      }}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('shifts.name')} autoFocus={!shift} />
      <Row gap="md">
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
      <Labelled label={t('fields.workingDays')} fault={fieldState.error?.message}>
        <Row wrap gap="xs">
          {week.map((day) => (
            <Chip
              key={day}
              role="checkbox"
              label={format.weekday(day)}
              selected={days.value.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Row>
      </Labelled>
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
