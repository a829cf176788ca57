// Our own: Paper's Badge is a dot for a count, and its Banner is a full-width bar.
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/destinations';
import { radius, space, tint, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'secondary', icon }: Props) {
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tint(useColors()[tone]) }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

/** A sentence that stands out: a refusal, a warning or a hint. */
export function Note({ label, tone = 'link', icon = 'info' }: Props) {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.note, { backgroundColor: tint(useColors()[tone]) }]}
    >
      <Icon name={icon} tone={tone} />
      <Text grow>{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radius.round,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    maxWidth: '100%',
  },
  note: { borderRadius: radius.control, padding: space.md },
});
