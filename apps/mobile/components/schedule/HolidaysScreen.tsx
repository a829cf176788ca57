import { zodResolver } from '@hookform/resolvers/zod';
import { holidayFields, type Holiday } from '@ttpm/domain/schedule/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { RecordList } from '@/components/ui/RecordList';
import { Stepper } from '@/components/ui/Stepper';
import { useHolidays, useScheduleEdits } from '@/hooks/schedule/useSchedule';
import { useFormat } from '@/hooks/ui/useFormat';
import { DeleteButton } from './DeleteButton';

const yearOf = (date: string) => Number(date.slice(0, 4));

interface SheetProps {
  holiday?: Holiday;
  onSaved: (date: string) => void;
  onClose: () => void;
}

function HolidaySheet({ holiday, onSaved, onClose }: SheetProps) {
  const { t } = useTranslation('schedule');
  const { saveHoliday, deleteHoliday } = useScheduleEdits();
  const form = useForm({
    resolver: zodResolver(holidayFields),
    defaultValues: { name: holiday?.name ?? '', date: holiday?.date ?? '' },
  });
  return (
    <FormSheet
      title={t(holiday ? 'holidays.edit' : 'holidays.add')}
      form={form}
      onSubmit={(values) => saveHoliday(holiday, values).then(() => onSaved(values.date))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('holidays.name')}
        autoFocus={!holiday}
      />
      <DateField control={form.control} name="date" label={t('fields.date')} />
      {holiday && (
        <DeleteButton
          name={holiday.name}
          message={t('holidays.deleteMessage')}
          onDelete={() => deleteHoliday(holiday).then(onClose)}
        />
      )}
    </FormSheet>
  );
}

export function HolidaysScreen() {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  const [year, setYear] = useState(yearOf(format.today()));
  const [editing, setEditing] = useState<{ holiday?: Holiday }>();
  return (
    <>
      <RecordList
        title={t('holidays.title')}
        backTo="rota"
        action={<Button icon="plus" label={t('holidays.add')} onPress={() => setEditing({})} />}
        list={useHolidays(year)}
        empty={{ icon: 'sun', message: t('holidays.empty') }}
        renderItem={(holiday) => (
          <Card>
            <Line
              icon="sun"
              title={holiday.name}
              caption={format.day(holiday.date)}
              onPress={() => setEditing({ holiday })}
            />
            <SyncMark recordId={holiday.id} />
          </Card>
        )}
      >
        <Stepper unit="year" label={String(year)} onStep={(years) => setYear(year + years)} />
      </RecordList>
      {editing && (
        <HolidaySheet
          {...editing}
          onSaved={(date) => setYear(yearOf(date))}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
