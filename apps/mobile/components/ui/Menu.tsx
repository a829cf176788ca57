import { useRef, useState, type KeyboardEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Menu as PaperMenu, Portal } from 'react-native-paper';
import type { IconName } from '@/constants/destinations';
import { radius, size, space, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { afterLayerCloses, Layer } from './Layer';
import { Directed } from './Layout';
import { Text, usePaperLabel } from './Text';

export interface MenuItem {
  label: string;
  icon?: IconName;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => unknown;
}

interface Props {
  /** Names the menu and the button that opens it, such as "More for Sara". */
  label: string;
  /** An item that is `false` is left out. With no items, there is no button either. */
  items: readonly (MenuItem | false | undefined)[];
  /** In place of the three dots. */
  renderButton?: (open: () => void) => ReactNode;
}

/** Paper's items answer Enter only. This adds Space and the arrow keys. */
function onKeyDown(event: KeyboardEvent<HTMLElement>) {
  const enabled = '[role=menuitem]:not([aria-disabled=true])';
  const items = [...event.currentTarget.querySelectorAll<HTMLElement>(enabled)];
  const at = items.findIndex((item) => item === event.target);
  if (event.key === ' ') items[at]?.click();
  else if (event.key === 'ArrowDown') items[(at + 1) % items.length]?.focus();
  else if (event.key === 'ArrowUp') items.at(at - 1)?.focus();
  else return;
  event.preventDefault();
}
const keyboard: object = Platform.OS === 'web' ? { onKeyDown } : {};

function Entry({ label, icon, tone = 'text', disabled, onPress }: MenuItem) {
  return (
    <PaperMenu.Item
      accessibilityLabel={label}
      title={<Text tone={tone}>{label}</Text>}
      leadingIcon={icon && (() => <Icon name={icon} tone={tone} />)}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.item, disabled && styles.faded]}
      containerStyle={styles.line}
      contentStyle={styles.title}
      titleStyle={[usePaperLabel('body'), { color: useColors()[tone] }]}
    />
  );
}

/** A few actions behind one button. */
export function Menu({ label, items, renderButton }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const button = useRef<View>(null);
  const [anchor, setAnchor] = useState<{ x: number; y: number }>();
  const shown = items.filter((item) => item !== false && item !== undefined);
  if (shown.length === 0) return null;

  const close = () => setAnchor(undefined);
  const open = () =>
    button.current?.measureInWindow((x, y, width, height) =>
      setAnchor({ x: x + width / 2, y: y + height }),
    );
  return (
    <View style={styles.holder}>
      <View ref={button} collapsable={false}>
        {renderButton?.(open) ?? <IconButton icon="more-vertical" label={label} onPress={open} />}
      </View>
      {anchor && (
        // In a layer of its own, it shows above a sheet too, and holds the keyboard's focus.
        <Layer label={label} onClose={close}>
          {/* Paper places the menu from the left edge, whatever the language. */}
          <Directed direction="ltr">
            <Portal.Host>
              <PaperMenu
                visible
                anchor={anchor}
                onDismiss={close}
                overlayAccessibilityLabel={t('close')}
                contentStyle={[
                  styles.menu,
                  { backgroundColor: colors.card, borderColor: tint(colors.text) },
                ]}
              >
                <Directed {...keyboard} role="menu" aria-label={label} style={styles.items}>
                  {shown.map((item) => (
                    <Entry
                      {...item}
                      key={item.label}
                      onPress={() => {
                        close();
                        afterLayerCloses(item.onPress);
                      }}
                    />
                  ))}
                </Directed>
              </PaperMenu>
            </Portal.Host>
          </Directed>
        </Layer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  holder: { alignItems: 'flex-start' },
  menu: { borderWidth: 1, borderRadius: radius.card, paddingVertical: space.xs },
  items: { flex: 0, flexBasis: 'auto' },
  item: { height: 'auto', minHeight: size.target, minWidth: 180, outlineOffset: -2 },
  faded: { opacity: 0.45 },
  line: { alignItems: 'center', gap: space.sm },
  // Paper's own left margin would not mirror.
  title: { marginLeft: 0, flexShrink: 1 },
});
