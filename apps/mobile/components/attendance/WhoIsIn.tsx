import { counters, type Counter } from '@ttpm/domain/attendance/counters';
import type { GridRow } from '@ttpm/domain/attendance/sheets';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { SectionLabel, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { withText } from '@/components/ui/textScale';
import { tones } from '@/constants/attendance';
import { size, space } from '@/constants/theme';
import { useGrid, useToday } from '@/hooks/attendance/useDays';
import { useColors } from '@/hooks/ui/useColors';
import { usePages } from '@/hooks/workspaces/useWorkspace';

const shown: Counter[] = ['working', 'on_break', 'late', 'missing'];
/** On a narrower phone, a third face would run into the next group. */
const widthForThreeFaces = 375;

function Group({ counter, people }: { counter: Counter; people: GridRow[] | undefined }) {
  const { t } = useTranslation('attendance');
  const colors = useColors();
  const pages = usePages();
  const label = t(`counters.${counter}`);
  const maxFaces = useWindowDimensions().width < widthForThreeFaces ? 2 : 3;
  const faces = people?.slice(0, maxFaces) ?? [];
  return (
    <Touchable
      role="link"
      onPress={() => pages.open(`team-attendance?show=${counter}`)}
      style={styles.group}
    >
      <Text variant="title" tone={people?.length ? tones[counter] : 'secondary'}>
        {people?.length ?? '–'}
      </Text>
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <Row gap="none" style={styles.faces}>
        {faces.map(({ employeeId, name }, index) => (
          <View key={employeeId} style={index > 0 && styles.overlapping}>
            <Avatar
              employeeId={employeeId}
              name={name}
              label={name}
              size={faceSize}
              ring={colors.card}
            />
          </View>
        ))}
      </Row>
    </Touchable>
  );
}

/** For a manager's Home: who is in, on a break, late or missing. Each opens the grid, filtered. */
export function WhoIsIn() {
  const { t } = useTranslation('attendance');
  const rows = useGrid(useToday()).data;
  return (
    <Card style={styles.card}>
      <SectionLabel>{t('grid.whoIsIn')}</SectionLabel>
      <Row wrap gap="xs">
        {shown.map((counter) => (
          <Group key={counter} counter={counter} people={rows?.filter(counters[counter])} />
        ))}
      </Row>
    </Card>
  );
}

const faceSize = 30;

const styles = StyleSheet.create({
  card: { padding: space.md, gap: 0 },
  group: { flexGrow: 1, flexBasis: withText(60), minHeight: size.target, alignSelf: 'stretch' },
  faces: { minHeight: faceSize, marginTop: space.xs },
  overlapping: { marginStart: -space.sm },
});
