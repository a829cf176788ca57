import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picked } from '@/components/forms/Fields';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Choices';
import { DatePicker, PickerSheet } from '@/components/ui/Pickers';
import { Sheet } from '@/components/ui/Sheet';
import { useCategories } from '@/hooks/books/useCategories';
import type { TransactionFilter } from '@/hooks/books/useTransactions';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCurrencyOptions } from './forms';

const names = ['categoryId', 'currency', 'from', 'to'] as const;
type Name = (typeof names)[number];

interface Props {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
}

/** Each filter that is set, in words. */
function useChosen({ categoryId, currency, from, to }: TransactionFilter) {
  const [format, money] = [useFormat(), useMoney()];
  return {
    categoryId: useCategories().data?.find(({ id }) => id === categoryId)?.name,
    currency: currency && money.currency(currency),
    from: from && format.date(from),
    to: to && format.date(to),
  };
}

function FilterSheet({ filter, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation('books');
  const chosen = useChosen(filter);
  const currencies = useCurrencyOptions();
  const categories = (useCategories().data ?? [])
    .filter(({ kind }) => !filter.type || kind === filter.type)
    .map(({ id, name, kind }) => ({ value: id, label: name, caption: t(`values.type.${kind}`) }));

  function renderPicker(name: Name, close: () => void) {
    const sheet = {
      title: t(`filters.${name}`),
      value: filter[name],
      onPick: (value: string) => onChange({ ...filter, [name]: value }),
      onClose: close,
    };
    if (name === 'from') return <DatePicker {...sheet} max={filter.to} />;
    if (name === 'to') return <DatePicker {...sheet} min={filter.from} />;
    return <PickerSheet {...sheet} options={name === 'currency' ? currencies : categories} />;
  }

  return (
    <Sheet
      title={t('filters.title')}
      onClose={onClose}
      footer={<Button label={t('filters.show')} onPress={onClose} />}
    >
      {names.map((name) => (
        <Picked
          key={name}
          label={t(`filters.${name}`)}
          icon={name === 'from' || name === 'to' ? 'calendar' : 'chevron-down'}
          shown={chosen[name]}
          onClear={() => onChange({ ...filter, [name]: undefined })}
          renderSheet={(close) => renderPicker(name, close)}
        />
      ))}
    </Sheet>
  );
}

export function FiltersButton(props: Props) {
  const { t } = useTranslation('books');
  const [isOpen, setOpen] = useState(false);
  const count = names.filter((name) => props.filter[name]).length;
  return (
    <>
      <Button
        kind={count > 0 ? 'tinted' : 'outlined'}
        icon="filter"
        label={count > 0 ? String(count) : ''}
        name={t('filters.title')}
        style={count === 0 && { gap: 0 }}
        onPress={() => setOpen(true)}
      />
      {isOpen && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

/** A chip for each filter of the sheet that is set, which removes it. */
export function ChosenFilters({ filter, onChange }: Props) {
  const { t } = useTranslation('books');
  const chosen = useChosen(filter);
  const set = names.filter((name) => chosen[name]);
  if (set.length === 0) return null;
  return (
    <ChipRow>
      {set.map((name) => (
        <Chip
          key={name}
          selected
          icon="x"
          label={`${t(`filters.${name}`)}: ${chosen[name]}`}
          onPress={() => onChange({ ...filter, [name]: undefined })}
        />
      ))}
    </ChipRow>
  );
}
