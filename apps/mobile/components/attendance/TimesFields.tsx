import { looksLikeSlip, type PickedTimes } from '@ttpm/domain/attendance/editing';
import { breakKind, maxBreaks } from '@ttpm/domain/attendance/schemas';
import { compareText } from '@ttpm/domain/text';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Labelled, TimeField } from '@/components/forms/Fields';
import { Button, IconButton } from '@/components/ui/Button';
import { Segments, Toggle } from '@/components/ui/Choices';
import { Column, Hairline, Row } from '@/components/ui/Layout';
import type { TimesForm } from './timesForm';

interface Props {
  form: TimesForm;
  /** The shift's times, at which the pickers open. */
  usual: PickedTimes | undefined;
}

function BreakFields({ form, usual }: Props) {
  const { t } = useTranslation('attendance');
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });
  const [breaks, checkIn] = form.watch(['breaks', 'checkIn']);
  const planned = fields.length === 0 ? usual?.breaks[0] : undefined;
  return (
    <>
      {fields.map(({ id }, index) => (
        <Column key={id} gap="sm">
          <Hairline />
          <Row>
            <Column grow>
              <Segments
                label={t('correct.breakNumber', { number: index + 1 })}
                options={breakKind.options.map((value) => ({
                  value,
                  label: t(`values.breakKind.${value}`),
                }))}
                value={breaks[index]?.kind ?? 'lunch'}
                onChange={(kind) =>
                  form.setValue(`breaks.${index}.kind`, kind, { shouldDirty: true })
                }
              />
            </Column>
            <IconButton
              icon="trash-2"
              label={t('correct.removeBreak', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </Row>
          <Row wrap gap="md">
            <TimeField
              grow
              control={control}
              name={`breaks.${index}.start`}
              label={t('correct.breakStart')}
              opensAt={checkIn ?? undefined}
            />
            <TimeField
              grow
              control={control}
              name={`breaks.${index}.end`}
              label={t('correct.breakEnd')}
              opensAt={breaks[index]?.start}
            />
          </Row>
        </Column>
      ))}
      {fields.length < maxBreaks && (
        <Button
          kind="plain"
          icon="plus"
          label={t('correct.addBreak')}
          onPress={() =>
            append(planned ?? { kind: 'lunch', start: '', end: null }, { shouldFocus: false })
          }
        />
      )}
    </>
  );
}

/** Check-in, check-out and breaks. `startDates` offers a choice where the check-in fits two dates. */
export function TimesFields({
  form,
  usual,
  startDates = [],
}: Props & { startDates?: { value: string; label: string }[] }) {
  const { t } = useTranslation('attendance');
  const { control } = form;
  const values = form.watch();
  const startsOn = startDates.find(({ value }) => value === values.startsOn) ?? startDates[0];
  return (
    <>
      <Row wrap gap="md">
        <TimeField
          grow
          control={control}
          name="checkIn"
          label={t('fields.checkIn')}
          opensAt={usual?.checkIn ?? undefined}
        />
        <TimeField
          grow
          clearable
          control={control}
          name="checkOut"
          label={t('fields.checkOut')}
          opensAt={usual?.checkOut ?? values.checkIn ?? undefined}
        />
      </Row>
      {startsOn && startDates.length > 1 && (
        <Labelled label={t('correct.startsOn')}>
          <Segments
            label={t('correct.startsOn')}
            options={[...startDates].sort((a, b) => compareText(a.value, b.value))}
            value={startsOn.value}
            onChange={(date) => form.setValue('startsOn', date)}
          />
        </Labelled>
      )}
      {looksLikeSlip(values) && (
        <Toggle
          label={t('correct.longDay')}
          value={values.longDay}
          onChange={(longDay) => form.setValue('longDay', longDay)}
        />
      )}
      <BreakFields form={form} usual={usual} />
    </>
  );
}
