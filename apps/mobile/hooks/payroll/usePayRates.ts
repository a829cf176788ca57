import { rateEffects } from '@ttpm/domain/payroll/edits';
import type { PayRate, PayRateForm, RateKind } from '@ttpm/domain/payroll/rateSchemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@/hooks/data/collection';
import { useEdits } from '@/hooks/data/useEdits';
import { useRecords } from '@/hooks/data/useRecords';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { newId } from '@/services/device/ids';

const rates: Collection<'GET /pay-rates'> = {
  records: 'GET /pay-rates',
  scope: 'orgId',
  follows: ['people'],
  matches: (rate, { employeeId }) => rate.employeeId === employeeId,
  order: (a, b) => compareText(a.startsOn ?? '', b.startsOn ?? ''),
  effects: rateEffects,
};

export const usePayRates = (employeeId: string) => useRecords(rates, { employeeId });

export function useRateEdits(employeeId: string, kind: RateKind) {
  const { t } = useTranslation('payroll');
  const { id: orgId } = useWorkspace();
  const { submit } = useEdits();
  const label = t(`rates.${kind}.title`);
  return {
    add: (form: PayRateForm) =>
      submit({
        kind: 'addPayRate',
        input: { ...form, id: newId(), orgId, employeeId, kind },
        label,
      }),
    correct: (rate: PayRate, form: PayRateForm) =>
      submit({
        kind: 'correctPayRate',
        input: { ...form, id: rate.id },
        seen: rate,
        shown: { currency: form.currency },
        label,
      }),
    remove: ({ id }: PayRate) => submit({ kind: 'removePayRate', input: { id }, label }),
  };
}
