import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space, tint } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { kindOf, type Command, type Fields } from '@/services/queue/command';
import { isUncontested, keptBy, type Choice, type Conflict } from '@/services/queue/conflicts';
import { chooseVersions } from '@/services/queue/queue';
import { labelOf, typesOf, useFieldWords } from './fieldWords';

interface Props {
  command: Command;
  conflict: Conflict;
}

/** The two latest values of each field that both people changed. */
function BothVersions({ command, conflict }: Props) {
  const { t } = useTranslation('sync');
  const inWords = useFieldWords(command);
  const { mine, theirs, contested } = conflict;
  const box = {
    backgroundColor: tint(useColors().warning),
    borderRadius: radius.control,
    padding: space.sm,
  };
  const names = Object.keys(typesOf(command)).filter((name) => contested.includes(name));
  const sides = [
    { title: t('mine'), values: { ...theirs, ...mine } },
    { title: t('theirs'), values: theirs },
  ];
  return (
    <Row style={{ alignItems: 'stretch' }}>
      {sides.map(({ title, values }) => (
        <Column
          key={title}
          role="group"
          aria-label={title}
          grow
          gap="xs"
          style={[box, { flexBasis: 0 }]}
        >
          <Text variant="strong">{title}</Text>
          {names.map((name) => (
            <Column key={name} gap="none">
              <Text variant="label" tone="secondary">
                {labelOf(name)}
              </Text>
              <Text selectable>{inWords(name, values)}</Text>
            </Column>
          ))}
        </Column>
      ))}
    </Row>
  );
}

/** One person's changes to fields that the other left alone. */
function Changes({
  command,
  title,
  names,
  values,
}: {
  command: Command;
  title: string;
  names: string[];
  values: Fields;
}) {
  const { t } = useTranslation('sync');
  const inWords = useFieldWords(command);
  if (names.length === 0) return null;
  return (
    <Column role="group" aria-label={title} gap="xs">
      <Text variant="label" tone="secondary">
        {title}
      </Text>
      {names.map((name) => (
        <Text key={name} selectable>
          {t('field', { name: labelOf(name), value: inWords(name, values) })}
        </Text>
      ))}
    </Column>
  );
}

/** Asks once for a record that somebody else changed first. Each choice stores what it shows. */
export function ConflictCard({ command, conflict }: Props) {
  const { t } = useTranslation('sync');
  const { mine, theirs, news, contested, wholeRecord, canKeepMine } = conflict;
  const apart = (names: string[]) => names.filter((name) => !contested.includes(name));
  const isDeletion = wholeRecord && kindOf(wholeRecord).does === 'delete';
  const keepsOwnEitherWay = Object.keys(keptBy('theirs', conflict)).length > 0;
  const choose = (choice: Choice) => () => chooseVersions([[command, choice, conflict]]);

  let keepLabel = t(isUncontested(conflict) ? 'keepBoth' : 'keepMine');
  if (wholeRecord) keepLabel = t(isDeletion ? 'deleteAnyway' : 'goAhead');
  return (
    <Card edge="warning">
      <Text variant="strong" numberOfLines={3}>
        {(wholeRecord ?? command).label}
      </Text>
      <Text tone="warning">{t(canKeepMine ? 'changedFirst' : 'cannotFollow')}</Text>
      {contested.length > 0 && <BothVersions command={command} conflict={conflict} />}
      <Changes command={command} title={t('theyChanged')} names={apart(news)} values={theirs} />
      <Changes
        command={command}
        title={t(keepsOwnEitherWay ? 'keptEitherWay' : 'youChanged')}
        names={apart(Object.keys(mine))}
        values={{ ...theirs, ...mine }}
      />
      <Row wrap>
        {canKeepMine && (
          <Button
            grow
            kind={isUncontested(conflict) ? 'filled' : 'tinted'}
            label={keepLabel}
            onPress={choose('mine')}
          />
        )}
        <Button
          grow
          kind="outlined"
          tone="text"
          label={t('keepTheirs')}
          onPress={choose('theirs')}
        />
      </Row>
    </Card>
  );
}
