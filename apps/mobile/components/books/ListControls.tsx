import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/ui/useIsWide';

interface Props {
  typed: string;
  onType: (typed: string) => void;
  chips: ReactNode;
  /** After the chips. */
  end?: ReactNode;
}

/** One line for search and filters. On a phone, the search box opens from an icon. */
export function ListControls({ typed, onType, chips, end }: Props) {
  const { t } = useTranslation(['books', 'common']);
  const isWide = useIsWide();
  const [isOpen, setOpen] = useState(false);
  const isSearching = isOpen || typed !== '';
  const box = <SearchInput label={t('common:search')} value={typed} onChange={onType} />;
  return (
    <>
      <Row grow={isWide} gap={isWide ? 'sm' : 'xs'}>
        {isWide ? (
          <View style={styles.box}>{box}</View>
        ) : (
          <IconButton
            icon={isSearching ? 'chevron-up' : 'search'}
            label={t(isSearching ? 'filters.closeSearch' : 'common:search')}
            onPress={() => {
              setOpen(!isSearching);
              onType('');
            }}
          />
        )}
        <View style={styles.chips}>{chips}</View>
        {end}
      </Row>
      {!isWide && isSearching && box}
    </>
  );
}

/** A wide screen has the controls on the title's line, which leaves room for another row. */
export function TitleActions({ controls, children }: { controls: ReactNode; children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Row style={isWide && styles.wideActions}>
      {isWide && controls}
      {children}
    </Row>
  );
}

/** What a filtered list adds up to. */
export function TotalLine({ figures }: { figures: { label: string; value: string }[] }) {
  const { t } = useTranslation('books');
  return (
    <Row wrap gap="md" role="group" aria-label={t('totals.label')} style={styles.figures}>
      {figures.map(({ label, value }) => (
        <Row key={label} gap="xs">
          <Text tone="secondary">{label}</Text>
          <Text variant="strong">{value}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { width: 170 },
  chips: { flex: 1, minWidth: 0, overflow: 'hidden' },
  wideActions: { flexGrow: 50, flexShrink: 1, flexBasis: 560 },
  figures: { rowGap: 0 },
});
