import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Chips } from '@/components/ui/Choices';
import { Column } from '@/components/ui/Layout';
import { DatePicker, PickerSheet } from '@/components/ui/Pickers';
import { useCategories } from '@/hooks/books/useCategories';
import type { TransactionFilter } from '@/hooks/books/useTransactions';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCurrencyOptions, useKindOptions } from './forms';

type Picked = 'categoryId' | 'currency' | 'from' | 'to';

interface Props {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
}

export function TransactionFilters({ filter, onChange }: Props) {
  const { t } = useTranslation(['books', 'common']);
  const [format, money] = [useFormat(), useMoney()];
  const [kinds, currencies] = [useKindOptions(), useCurrencyOptions()];
  const { data: categories = [] } = useCategories();
  const [picking, setPicking] = useState<Picked>();

  const { type, categoryId, currency, from, to } = filter;
  const chosen: Record<Picked, string | undefined> = {
    categoryId: categories.find(({ id }) => id === categoryId)?.name,
    currency: currency && money.currency(currency),
    from: from && format.date(from),
    to: to && format.date(to),
  };
  const categoryOptions = categories
    .filter(({ kind }) => !type || kind === type)
    .map(({ id, name, kind }) => ({ value: id, label: name, caption: t(`values.type.${kind}`) }));
  const sheet = (name: Picked) => ({
    title: t(`filters.${name}`),
    value: filter[name],
    onPick: (value: string) => onChange({ ...filter, [name]: value }),
    onClose: () => setPicking(undefined),
  });

  return (
    <Column gap="none">
      <Chips
        label={t('fields.type')}
        options={[{ value: undefined, label: t('common:all') }, ...kinds]}
        value={type}
        onChange={(next) => onChange({ ...filter, type: next })}
      />
      <ChipRow>
        {(['categoryId', 'currency', 'from', 'to'] as const).map((name) =>
          chosen[name] ? (
            <Chip
              key={name}
              selected
              icon="x"
              label={`${t(`filters.${name}`)}: ${chosen[name]}`}
              onPress={() => onChange({ ...filter, [name]: undefined })}
            />
          ) : (
            <Chip
              key={name}
              icon="chevron-down"
              label={t(`filters.${name}`)}
              onPress={() => setPicking(name)}
            />
          ),
        )}
      </ChipRow>
      {picking === 'categoryId' && <PickerSheet {...sheet(picking)} options={categoryOptions} />}
      {picking === 'currency' && <PickerSheet {...sheet(picking)} options={currencies} />}
      {picking === 'from' && <DatePicker {...sheet(picking)} max={to} />}
      {picking === 'to' && <DatePicker {...sheet(picking)} min={from} />}
    </Column>
  );
}
