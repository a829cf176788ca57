import { zodResolver } from '@hookform/resolvers/zod';
import { addDays } from '@ttpm/domain/calendar';
import { date } from '@ttpm/domain/fields';
import { maxPatternWeeks, maxRepeatDays } from '@ttpm/domain/schedule/rotaSchemas';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateField, SegmentsField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Toggle, type Option } from '@/components/ui/Choices';
import { ErrorNote } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { usePattern } from '@/hooks/schedule/useRota';
import { useRotaEdits } from '@/hooks/schedule/useRotaEdits';
import { useShiftWords } from '@/hooks/schedule/useShiftWords';
import { showToast } from '@/stores/toast';
import { Refusal } from '@ttpm/domain/refusal';
import { PeopleFormField } from './PeopleField';

const repeatForm = z.object({
  employeeIds: z.array(z.string()).min(1),
  weeks: z.number(),
  endsOn: date,
  replace: z.boolean(),
});

const weekChoices = Array.from({ length: maxPatternWeeks }, (_, index) => ({
  value: index + 1,
  label: String(index + 1),
}));

interface Props {
  /** `copy` fills the week shown from the one before. `repeat` carries it into the weeks after. */
  kind: 'copy' | 'repeat';
  weekStart: string;
  people: Option<string>[];
  onClose: () => void;
}

export function RepeatSheet({ kind, weekStart, people, onClose }: Props) {
  const { t } = useTranslation('schedule');
  const words = useShiftWords();
  const { repeat } = useRotaEdits();
  const startsOn = kind === 'copy' ? weekStart : addDays(weekStart, 7);
  const form = useForm({
    resolver: zodResolver(repeatForm),
    defaultValues: {
      employeeIds: people.map(({ value }) => value),
      weeks: 1,
      endsOn: addDays(startsOn, kind === 'copy' ? 6 : 27),
      replace: false,
    },
  });
  const { control } = form;
  const [weeks, endsOn] = useWatch({ control, name: ['weeks', 'endsOn'] });
  const replace = useController({ control, name: 'replace' }).field;
  const { patternOf, error } = usePattern(addDays(startsOn, -7), weeks);

  async function save({ employeeIds, replace }: z.infer<typeof repeatForm>) {
    if (!patternOf) throw new Refusal('weeks_not_loaded', 'The weeks to copy have not loaded.');
    const patterns = employeeIds.map((id) => ({ employeeId: id, shiftIds: patternOf(id) }));
    await repeat({ startsOn, endsOn, patterns, replace });
    showToast(t('repeat.done', { dates: words.dates(startsOn, endsOn) }));
  }

  return (
    <FormSheet
      title={t(`repeat.${kind}`)}
      submitLabel={t(`repeat.${kind}Button`)}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <Note
        icon="copy"
        label={t('repeat.summary', {
          source: words.dates(addDays(startsOn, -7 * weeks), addDays(startsOn, -1)),
          target: words.dates(startsOn, endsOn),
        })}
      />
      <ErrorNote error={error} />
      {kind === 'repeat' && (
        <>
          <SegmentsField
            control={control}
            name="weeks"
            label={t('repeat.weeks')}
            hint={t('repeat.weeksHint')}
            options={weekChoices}
          />
          <DateField
            control={control}
            name="endsOn"
            label={t('fields.endsOn')}
            min={startsOn}
            max={addDays(startsOn, maxRepeatDays)}
          />
        </>
      )}
      <PeopleFormField control={control} name="employeeIds" options={people} />
      <Toggle label={t('repeat.replace')} value={replace.value} onChange={replace.onChange} />
      <Text variant="caption" tone="secondary">
        {t('repeat.kept')}
      </Text>
    </FormSheet>
  );
}
