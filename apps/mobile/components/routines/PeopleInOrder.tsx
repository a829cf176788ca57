import { useTranslation } from 'react-i18next';
import { PeopleField } from '@/components/schedule/PeopleField';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { usePeople } from '@/hooks/people/usePeople';

interface Props {
  value: string[];
  onChange: (ids: string[]) => void;
  fault?: string;
  /** Lists the chosen people, each with a button that moves them up. */
  showsOrder: boolean;
}

/** Chooses a routine's people. Someone who has left is offered only while they are still on it. */
export function PeopleInOrder({ showsOrder, ...field }: Props) {
  const { value, onChange } = field;
  const { t } = useTranslation('routines');
  const options = (usePeople().data ?? [])
    .filter(({ id, status }) => status !== 'removed' || value.includes(id))
    .map(({ id, name, jobTitle }) => ({ value: id, label: name, caption: jobTitle }));

  function moveUp(id: string, place: number) {
    const others = value.filter((other) => other !== id);
    onChange([...others.slice(0, place - 1), id, ...others.slice(place - 1)]);
  }

  return (
    <Column gap="none">
      <PeopleField {...field} options={options} />
      {showsOrder &&
        value.length > 1 &&
        value.map((id, place) => {
          const name = options.find((option) => option.value === id)?.label ?? '';
          return (
            <Row key={id}>
              <Text tone="secondary">{place + 1}</Text>
              <Text grow numberOfLines={1}>
                {name}
              </Text>
              <IconButton
                icon="arrow-up"
                label={t('moveUp', { name })}
                disabled={place === 0}
                onPress={() => moveUp(id, place)}
              />
            </Row>
          );
        })}
    </Column>
  );
}
