import { FlashList } from '@shopify/flash-list';
import { statusAt } from '@ttpm/domain/kiosks/offline';
import type { KioskPerson } from '@ttpm/domain/kiosks/schemas';
import { matchesSearch } from '@ttpm/domain/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SearchInput } from '@/components/ui/Input';
import { Column } from '@/components/ui/Layout';
import { Empty, Skeleton } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTimeout } from '@/hooks/kiosks/useTimeout';
import { useNow } from '@/hooks/ui/useNow';
import type { OpenKiosk } from '@/services/kiosks/openKiosk';
import { useKiosk } from '@/stores/kiosk';
import { idleMs, stanceTones, useStatusWords } from './looks';

const tileWidth = 200;
/** Fewer names are found faster by eye. */
const searchFrom = 31;

interface Props {
  kiosk: OpenKiosk;
  timeZone: string;
  onChoose: (person: KioskPerson) => void;
  onLeave: () => void;
}

function Tile({
  person,
  timeZone,
  onChoose,
}: Pick<Props, 'timeZone' | 'onChoose'> & { person: KioskPerson }) {
  const status = useStatusWords(timeZone)(person);
  const tone = stanceTones[person.stance];
  return (
    <View style={styles.cell}>
      <Card
        edge={tone}
        label={`${person.name}, ${status}`}
        onPress={() => onChoose(person)}
        style={styles.tile}
      >
        <Text variant="cardTitle" numberOfLines={2}>
          {person.name}
        </Text>
        <Text variant="caption" tone={tone}>
          {status}
        </Text>
      </Card>
    </View>
  );
}

function SignalNote() {
  const { t } = useTranslation('kiosks');
  const { isOnline, waitingTaps } = useKiosk();
  if (isOnline && waitingTaps === 0) return null;
  const parts = [
    !isOnline && t('door.noSignal'),
    waitingTaps > 0 && t('door.waitingTaps', { number: waitingTaps }),
  ];
  return <Note tone="warning" icon="wifi-off" label={parts.filter(Boolean).join(' ')} />;
}

export function NameTiles({ kiosk, timeZone, onChoose, onLeave }: Props) {
  const { t } = useTranslation(['kiosks', 'common']);
  const { people, isOnline } = useKiosk();
  const columns = Math.max(2, Math.floor(useWindowDimensions().width / tileWidth));
  const [search, setSearch] = useState('');
  useTimeout(() => setSearch(''), search ? idleMs : undefined, search);
  // With no signal, yesterday's statuses lapse as the minutes pass.
  useNow();
  const nowMs = kiosk.nowMs();
  const shown = people
    ?.filter(({ name }) => matchesSearch(name, search))
    .map((person) => (isOnline ? person : { ...person, ...statusAt(person, nowMs) }));

  return (
    <Column grow gap="none">
      <Column gap="sm" style={styles.above}>
        <SignalNote />
        {people && people.length >= searchFrom ? (
          <SearchInput label={t('door.findName')} value={search} onChange={setSearch} />
        ) : (
          <Text tone="secondary">{t('door.tapName')}</Text>
        )}
      </Column>
      <FlashList
        key={columns}
        data={shown}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.tiles}
        renderItem={({ item }) => <Tile person={item} timeZone={timeZone} onChoose={onChoose} />}
        ListEmptyComponent={
          people ? <Empty icon="users" message={t('common:nothingFound')} /> : <Skeleton />
        }
        ListFooterComponent={
          <Button
            kind="plain"
            tone="secondary"
            icon="lock"
            label={t('door.stop')}
            onPress={onLeave}
            style={styles.leave}
          />
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.lg, paddingTop: space.md },
  tiles: { padding: space.md },
  cell: { flex: 1, padding: space.xs },
  tile: { flex: 1, minHeight: 72, justifyContent: 'center', gap: 0, padding: space.md },
  leave: { alignSelf: 'center', marginTop: space.xl },
});
