// Our own, around Paper's icon buttons: Paper has no stepper.
import { useTranslation } from 'react-i18next';
import { addMonths } from '@ttpm/domain/calendar';
import { radius, size } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  unit: 'day' | 'week' | 'month' | 'year';
  onStep: (steps: 1 | -1) => void;
  /** Lets the label open a picker. */
  onPress?: () => void;
  isLast?: boolean;
}

export function Stepper({ label, unit, onStep, onPress, isLast }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = (
    <Text center variant="cardTitle" grow={!onPress} aria-live="polite">
      {label}
    </Text>
  );
  return (
    <Row
      gap="none"
      style={{
        backgroundColor: colors.card,
        borderColor: colors.border,
        borderWidth: 1,
        borderRadius: radius.card,
      }}
    >
      <IconButton icon="chevron-left" label={t(`previous.${unit}`)} onPress={() => onStep(-1)} />
      {onPress ? (
        <Touchable
          onPress={onPress}
          style={{ flex: 1, minHeight: size.target, justifyContent: 'center' }}
        >
          {text}
        </Touchable>
      ) : (
        text
      )}
      <IconButton
        icon="chevron-right"
        label={t(`next.${unit}`)}
        onPress={() => onStep(1)}
        disabled={isLast}
      />
    </Row>
  );
}

export function MonthStepper({
  month,
  onChange,
  last,
}: {
  month: string;
  onChange: (month: string) => void;
  last?: string;
}) {
  return (
    <Stepper
      unit="month"
      label={useFormat().month(month)}
      onStep={(steps) => onChange(addMonths(month, steps))}
      isLast={last !== undefined && month >= last}
    />
  );
}
