import { matchesSearch } from '@ttpm/domain/text';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Picked, type FieldProps } from '@/components/forms/Fields';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import type { Option } from '@/components/ui/Choices';
import { SearchInput } from '@/components/ui/Input';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';

interface Props {
  options: Option<string>[];
  value: string[];
  onChange: (ids: string[]) => void;
  fault?: string;
}

const maxShown = 100;
const maxNamed = 3;

function PeopleSheet({ options, value, onChange, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation(['schedule', 'common']);
  const [search, setSearch] = useState('');
  const found = options.filter(({ label, caption }) =>
    matchesSearch(`${label} ${caption ?? ''}`, search),
  );
  const chooseAll = () => onChange([...new Set([...value, ...found.map((each) => each.value)])]);
  return (
    <Sheet
      title={t('people.label')}
      onClose={onClose}
      footer={<Button label={t('people.done', { number: value.length })} onPress={onClose} />}
    >
      <SearchInput label={t('common:search')} value={search} onChange={setSearch} />
      <Row spread>
        <Button kind="plain" label={t('people.chooseAll')} onPress={chooseAll} />
        <Button kind="plain" label={t('common:clear')} onPress={() => onChange([])} />
      </Row>
      {found.slice(0, maxShown).map(({ value: id, label, caption }) => (
        <Checkbox
          key={id}
          label={label}
          caption={caption}
          value={value.includes(id)}
          onChange={(isChosen) =>
            onChange(isChosen ? [...value, id] : value.filter((each) => each !== id))
          }
        />
      ))}
      {found.length === 0 && <Text tone="secondary">{t('common:nothingFound')}</Text>}
      {found.length > maxShown && <Text tone="secondary">{t('common:searchForMore')}</Text>}
    </Sheet>
  );
}

/** Chooses any number of colleagues. */
export function PeopleField(props: Props) {
  const { t } = useTranslation('schedule');
  const { options, value, fault } = props;
  const chosen = new Set(value);
  const names = options.filter((option) => chosen.has(option.value)).map(({ label }) => label);
  const shown =
    names.length > maxNamed ? t('people.count', { count: names.length }) : names.join(' · ');
  return (
    <Picked
      icon="users"
      label={t('people.label')}
      shown={shown || undefined}
      fault={fault}
      renderSheet={(close) => <PeopleSheet {...props} onClose={close} />}
    />
  );
}

/** The same, holding a form's list of Employee ids. */
export function PeopleFormField<Values extends FieldValues, Output>({
  options,
  ...held
}: Pick<FieldProps<Values, Output>, 'control' | 'name'> & Pick<Props, 'options'>) {
  const { field, fieldState } = useController(held);
  return (
    <PeopleField
      options={options}
      value={field.value}
      onChange={field.onChange}
      fault={fieldState.error?.message}
    />
  );
}
