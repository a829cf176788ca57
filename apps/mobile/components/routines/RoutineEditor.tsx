import { zodResolver } from '@hookform/resolvers/zod';
import { usualSettings } from '@ttpm/domain/routines/routine';
import {
  routineFields,
  sharings,
  type Routine,
  type RoutineFields,
} from '@ttpm/domain/routines/schemas';
import { Controller, useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Picked, SegmentsField, SelectField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { week, WeekdaysField } from '@/components/forms/WeekdaysField';
import { StepsField } from '@/components/tasks/StepsField';
import { useReminderText } from '@/components/tasks/useReminderText';
import { Toggle } from '@/components/ui/Choices';
import { TimePicker } from '@/components/ui/Pickers';
import { useRoutineEdits } from '@/hooks/routines/useRoutines';
import { PeopleInOrder } from './PeopleInOrder';

const blankFields: RoutineFields = {
  ...usualSettings,
  title: '',
  weekdays: week,
  dueTime: '',
  peopleIds: [],
};
const usualReminders = [null, 0, 10, 30, 60, 180];

/** A deadline before this is taken to end the night before, until the switch says otherwise. */
const nightEnds = '05:00';
const noon = '12:00';

function DueTimeField({ control }: { control: Control<RoutineFields> }) {
  const { t } = useTranslation('routines');
  const { field: time, fieldState } = useController({ control, name: 'dueTime' });
  const { field: nextDay } = useController({ control, name: 'dueNextDay' });
  const label = t('fields.dueTime');
  function pick(picked: string) {
    const staysAtNight = nextDay.value && picked < noon;
    time.onChange(picked);
    nextDay.onChange(picked < nightEnds || staysAtNight);
  }
  return (
    <>
      <Picked
        icon="clock"
        label={label}
        shown={time.value || undefined}
        fault={fieldState.error?.message}
        renderSheet={(close) => (
          <TimePicker title={label} value={time.value} onPick={pick} onClose={close} />
        )}
      />
      {(nextDay.value || (time.value !== '' && time.value < noon)) && (
        <Toggle
          label={t('fields.dueNextDay')}
          caption={t('dueNextDayHint', { time: time.value })}
          value={nextDay.value}
          onChange={nextDay.onChange}
        />
      )}
    </>
  );
}

interface Props {
  /** The routine as it was when the editor opened. Without one, it makes a new routine. */
  routine?: Routine;
  onClose: () => void;
}

export function RoutineEditor({ routine, onClose }: Props) {
  const { t } = useTranslation(['routines', 'tasks', 'common']);
  const { create, change } = useRoutineEdits();
  const reminderText = useReminderText();
  const form = useForm<RoutineFields>({
    resolver: zodResolver(routineFields),
    defaultValues: routine ?? blankFields,
  });
  const { control } = form;
  const givenTo = form.watch('givenTo');
  const reminders = [...new Set([...usualReminders, routine?.reminderMinutes ?? null])];
  const toggle = (name: 'onHolidays' | 'needsPhoto', label: string) => (
    <Controller
      control={control}
      name={name}
      render={({ field }) => <Toggle label={label} value={field.value} onChange={field.onChange} />}
    />
  );

  return (
    <FormSheet
      title={t(routine ? 'editRoutine' : 'newRoutine')}
      submitLabel={routine ? undefined : t('common:create')}
      form={form}
      onSubmit={(fields) => (routine ? change(routine, fields) : create(fields))}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={t('tasks:fields.title')}
        placeholder={t('titleExample')}
        autoFocus={!routine}
      />
      <WeekdaysField control={control} name="weekdays" label={t('fields.weekdays')} />
      <DueTimeField control={control} />
      <Controller
        control={control}
        name="peopleIds"
        render={({ field, fieldState }) => (
          <PeopleInOrder
            value={field.value}
            onChange={field.onChange}
            fault={fieldState.error?.message}
            showsOrder={givenTo === 'first'}
          />
        )}
      />
      <SegmentsField
        control={control}
        name="givenTo"
        label={t('fields.givenTo')}
        hint={t(`sharing.${givenTo}`)}
        options={sharings.map((value) => ({ value, label: t(`values.givenTo.${value}`) }))}
      />
      <StepsField control={control} name="steps" />
      {toggle('needsPhoto', t('needsPhoto'))}
      {toggle('onHolidays', t('fields.onHolidays'))}
      <SelectField
        control={control}
        name="reminderMinutes"
        label={t('tasks:fields.reminderMinutes')}
        options={reminders.map((value) => ({ value, label: reminderText(value) }))}
      />
      <TextField control={control} name="notes" label={t('tasks:fields.notes')} multiline />
    </FormSheet>
  );
}
