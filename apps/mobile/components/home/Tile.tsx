import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Destination } from '@/constants/destinations';
import { brand, gradients, radius, space } from '@/constants/theme';
import { tileFigures } from '@/hooks/home/tileFigures';
import { usePages } from '@/hooks/workspaces/useWorkspace';

/** With more characters than this, a figure at full size would be cut off on a small phone. */
const maxLargeFigureLength = 5;

export function Tile({ destination: { page, icon, tile = 'blue' } }: { destination: Destination }) {
  const { t } = useTranslation();
  const pages = usePages();
  // A tile's page never changes, so the same hook runs on every render.
  const { figure, caption } = tileFigures[page]?.() ?? {};
  return (
    <Touchable role="link" onPress={() => pages.open(page)} style={styles.slot}>
      <LinearGradient
        colors={gradients[tile]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.tile}
      >
        <View>
          <Text variant="cardTitle" color={brand.white}>
            {t(`destinations.${page}`)}
          </Text>
          {caption ? (
            <Text variant="caption" color={brand.white}>
              {caption}
            </Text>
          ) : null}
        </View>
        <Row spread>
          <View style={styles.disc}>
            <Icon name={icon} color={brand.white} />
          </View>
          <Text
            variant={String(figure).length > maxLargeFigureLength ? 'strong' : 'title'}
            color={brand.white}
            numberOfLines={1}
          >
            {figure}
          </Text>
        </Row>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  slot: { flexGrow: 1, flexBasis: 136, minWidth: '22%', alignSelf: 'stretch' },
  // Reversed, so that a screen reader says the name before the figure above it.
  tile: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: 110,
    padding: space.md,
    borderRadius: radius.tile,
  },
  disc: {
    width: 36,
    height: 36,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: brand.glass,
  },
});
