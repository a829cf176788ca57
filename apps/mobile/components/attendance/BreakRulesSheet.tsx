import { zodResolver } from '@hookform/resolvers/zod';
import { breakRulesFields } from '@ttpm/domain/attendance/inputs';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { typedMinutes } from '@/components/forms/typedMinutes';
import { Note } from '@/components/ui/Badge';
import { useBreakRules } from '@/hooks/attendance/useBreakRules';

const rulesForm = z.object({
  paidBreakMinutes: typedMinutes(breakRulesFields.shape.paidBreakMinutes),
  lunchMinutes: typedMinutes(breakRulesFields.shape.lunchMinutes),
});

export function BreakRulesSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('attendance');
  const { rules, save } = useBreakRules();
  const form = useForm({
    resolver: zodResolver(rulesForm),
    defaultValues: {
      paidBreakMinutes: String(rules.paidBreakMinutes),
      lunchMinutes: String(rules.lunchMinutes),
    },
  });
  const { control } = form;
  return (
    <FormSheet
      needsConnection
      title={t('breakRules.title')}
      form={form}
      onSubmit={(typed) => save(typed)}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="paidBreakMinutes"
        inputMode="numeric"
        label={t('fields.paidBreakMinutes')}
        hint={t('breakRules.paidHint')}
      />
      <TextField
        control={control}
        name="lunchMinutes"
        inputMode="numeric"
        label={t('fields.lunchMinutes')}
        hint={t('breakRules.lunchHint')}
      />
      <Note label={t('breakRules.holds')} />
    </FormSheet>
  );
}
