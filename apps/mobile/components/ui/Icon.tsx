// Our own: Paper's Icon mirrors only after a restart, and never in a browser.
import Feather from '@expo/vector-icons/Feather';
import type { IconName } from '@/constants/destinations';
import type { Tone } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useIsRtl } from '@/hooks/ui/useIsRtl';

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

const pointsAlongText = /-(left|right)$|^(log-in|log-out|send)$/;

/** Decoration only: the text or the control around it carries the meaning. */
export function Icon({ name, size = 18, tone = 'secondary', color }: Props) {
  const colors = useColors();
  const isMirrored = useIsRtl() && pointsAlongText.test(name);
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
