import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/constants/theme';

/** A row that ends in two lines of figures, with the mark of an unsent edit below it. */
export function MarkedRow({ id, end, ...row }: ComponentProps<typeof ListRow> & { id: string }) {
  return (
    <>
      <ListRow
        {...row}
        end={
          <Column gap="none" style={styles.figures}>
            {end}
          </Column>
        }
      />
      <View style={styles.mark}>
        <SyncMark recordId={id} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', maxWidth: '55%' },
  mark: { paddingHorizontal: space.md, bottom: space.xs },
});
