import { zodResolver } from '@hookform/resolvers/zod';
import { date } from '@ttpm/domain/fields';
import { hoursOf, sameHours } from '@ttpm/domain/schedule/changes';
import { shiftFields, type Shift } from '@ttpm/domain/schedule/schemas';
import { checkShiftTimes } from '@ttpm/domain/schedule/shiftTimes';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField, SegmentsField, TextField, TimeField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { typedMinutes } from '@/components/forms/typedMinutes';
import { week, WeekdaysField } from '@/components/forms/WeekdaysField';
import { Row } from '@/components/ui/Layout';
import { useScheduleEdits } from '@/hooks/schedule/useSchedule';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { DeleteButton } from './DeleteButton';
import { PlannedHours } from './PlannedHours';

const breakKinds = ['none', 'lunch', 'gap'] as const;

const shiftForm = shiftFields
  .omit({ plannedBreak: true })
  .extend({
    graceMinutes: typedMinutes(shiftFields.shape.graceMinutes),
    breakKind: z.enum(breakKinds),
    breakStart: shiftFields.shape.start,
    breakEnd: shiftFields.shape.end,
    hoursFrom: date,
  })
  .transform(({ breakKind: kind, breakStart: start, breakEnd: end, ...shift }) => ({
    ...shift,
    plannedBreak: kind === 'none' ? null : { kind, start, end },
  }));

export function ShiftSheet({ shift, onClose }: { shift?: Shift; onClose: () => void }) {
  const { t } = useTranslation('schedule');
  const { weekend } = useWorkspace();
  const today = useFormat().today();
  const { addShift, changeShift, deleteShift } = useScheduleEdits();
  const form = useForm({
    resolver: zodResolver(shiftForm),
    defaultValues: {
      name: shift?.name ?? '',
      start: shift?.start ?? '09:00',
      end: shift?.end ?? '17:00',
      graceMinutes: String(shift?.graceMinutes ?? 10),
      workingDays: shift?.workingDays ?? week.filter((day) => !weekend.includes(day)),
      breakKind: shift?.plannedBreak?.kind ?? ('none' as const),
      breakStart: shift?.plannedBreak?.start ?? '13:00',
      breakEnd: shift?.plannedBreak?.end ?? '14:00',
      hoursFrom: today,
    },
  });
  const { control } = form;
  const breakKind = useWatch({ control, name: 'breakKind' });

  function save({ name, hoursFrom, ...hours }: z.output<typeof shiftForm>) {
    checkShiftTimes(hours);
    if (!shift) return addShift({ name, ...hours });
    const keepsHours = hoursFrom === today && sameHours(hours, shift);
    return changeShift(shift, keepsHours ? { name } : { name, hoursFrom, ...hoursOf(hours) });
  }

  return (
    <FormSheet
      title={t(shift ? 'shifts.edit' : 'shifts.add')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('shifts.name')} autoFocus={!shift} />
      <Row wrap gap="md">
        <TimeField grow control={control} name="start" label={t('fields.start')} />
        <TimeField grow control={control} name="end" label={t('fields.end')} />
      </Row>
      <SegmentsField
        control={control}
        name="breakKind"
        label={t('fields.plannedBreak')}
        hint={breakKind === 'none' ? undefined : t(`shifts.breakHints.${breakKind}`)}
        options={breakKinds.map((value) => ({ value, label: t(`shifts.breakKinds.${value}`) }))}
      />
      {breakKind !== 'none' && (
        <Row wrap gap="md">
          <TimeField grow control={control} name="breakStart" label={t('shifts.breakStart')} />
          <TimeField grow control={control} name="breakEnd" label={t('shifts.breakEnd')} />
        </Row>
      )}
      <WeekdaysField control={control} name="workingDays" label={t('fields.workingDays')} />
      <TextField
        control={control}
        name="graceMinutes"
        inputMode="numeric"
        label={t('fields.graceMinutes')}
        hint={t('shifts.graceHint')}
      />
      {shift && (
        <>
          <DateField
            control={control}
            name="hoursFrom"
            label={t('fields.hoursFrom')}
            hint={t('shifts.editHint')}
          />
          <PlannedHours shift={shift} onCancelled={onClose} />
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
