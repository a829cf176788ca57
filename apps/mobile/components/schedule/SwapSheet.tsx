import { zodResolver } from '@hookform/resolvers/zod';
import type { Swap } from '@ttpm/domain/schedule/layers';
import { swapFields } from '@ttpm/domain/schedule/rotaSchemas';
import { spanCheck } from '@ttpm/domain/schedule/schemas';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateField, SelectField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useRotaEdits } from '@/hooks/schedule/useRotaEdits';
import { useFormat } from '@/hooks/ui/useFormat';
import { useAssignmentWords } from './Assignments';
import { DeleteButton } from './DeleteButton';
import { useShiftOptions } from './useShiftOptions';

const swapForm = swapFields
  .check(spanCheck('startsOn', 'endsOn'))
  .refine(({ fromShiftId, toShiftId }) => fromShiftId !== toShiftId, {
    path: ['toShiftId'],
    error: 'same_shift',
  });

export function useSwapName() {
  const { t } = useTranslation('schedule');
  const { shiftName } = useAssignmentWords();
  return ({ fromShiftId, toShiftId }: Swap) =>
    t('swap.name', { from: shiftName(fromShiftId), to: shiftName(toShiftId) });
}

export function SwapSheet({ swap, onClose }: { swap?: Swap; onClose: () => void }) {
  const { t } = useTranslation('schedule');
  const { saveSwap, deleteSwap } = useRotaEdits();
  const [shifts, nameOf, today] = [useShiftOptions(), useSwapName(), useFormat().today()];
  const form = useForm({
    resolver: zodResolver(swapForm),
    defaultValues: swap ?? { startsOn: today },
  });
  const { control } = form;
  return (
    <FormSheet
      title={swap ? nameOf(swap) : t('swap.title')}
      form={form}
      onSubmit={(values) => saveSwap(swap, values)}
      onClose={onClose}
    >
      <Note label={t('swap.hint')} />
      {!swap && (
        <>
          <SelectField
            control={control}
            name="fromShiftId"
            label={t('fields.fromShiftId')}
            options={shifts}
          />
          <SelectField
            control={control}
            name="toShiftId"
            label={t('fields.toShiftId')}
            hint={t('swap.toHint')}
            options={shifts}
          />
        </>
      )}
      <Row wrap gap="md">
        <DateField grow control={control} name="startsOn" label={t('fields.startsOn')} />
        <DateField
          grow
          control={control}
          name="endsOn"
          label={t('fields.endsOn')}
          min={useWatch({ control, name: 'startsOn' })}
        />
      </Row>
      {swap && (
        <DeleteButton
          name={nameOf(swap)}
          message={t('swap.deleteMessage')}
          onDelete={() => deleteSwap(swap, nameOf(swap)).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
