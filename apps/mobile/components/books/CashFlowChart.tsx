import { chartRange, shareOf } from '@ttpm/domain/books/cashFlow';
import type { CashFlowMonth } from '@ttpm/domain/books/schemas';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, tint } from '@/constants/theme';
import { useMoney } from '@/hooks/money/useMoney';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { kindTones } from './tones';

const height = 170;
/** Keeps the net's dot whole at the very top or bottom. */
const inset = 8;

interface Props {
  months: CashFlowMonth[];
  chosen: string;
  onChoose: (month: string) => void;
}

/** A column for each month, which is also the button that chooses it and says its figures. */
export function CashFlowChart({ months, chosen, onChoose }: Props) {
  const { t } = useTranslation('books');
  const [colors, format, money, isRtl] = [useColors(), useFormat(), useMoney(), useIsRtl()];
  const { top, span } = chartRange(months);
  const lengthOf = (amount: string) => shareOf(amount, span) * (height - 2 * inset);
  const zero = inset + lengthOf(top);
  const dollars = (amount: string) => money.show(amount, baseCurrency);
  // Iraqi month names have no short form, and people there often say a month by its number.
  const labelOf = (month: string) =>
    isRtl
      ? t('cashFlow.monthNumber', { number: Number(month.slice(5)) })
      : format.month(month, 'short');

  function bar(month: CashFlowMonth, kind: 'income' | 'expense') {
    const length = lengthOf(month[kind]);
    const x = (kind === 'income') !== isRtl ? '18%' : '52%';
    const fill = colors[kindTones[kind]];
    return <Rect x={x} y={zero - length} width="30%" height={length} rx={2} fill={fill} />;
  }

  return (
    <Card style={styles.card}>
      <Row wrap gap="md" style={styles.legend}>
        <Text variant="label" tone={kindTones.income}>{`■ ${t('groups.income')}`}</Text>
        <Text variant="label" tone={kindTones.expense}>{`■ ${t('groups.expense')}`}</Text>
        <Text variant="label" tone="gold">{`● ${t('cashFlow.net')}`}</Text>
      </Row>
      <Row gap="none" role="radiogroup" aria-label={t('cashFlow.chart')}>
        {months.map((month) => {
          const isChosen = month.month === chosen;
          return (
            <Touchable
              key={month.month}
              role="radio"
              aria-checked={isChosen}
              aria-label={t('cashFlow.column', {
                month: format.month(month.month),
                income: dollars(month.income),
                expense: dollars(month.expense),
                net: dollars(month.net),
              })}
              onPress={() => onChoose(month.month)}
              style={[styles.column, isChosen && { backgroundColor: tint(colors.link) }]}
            >
              <Svg width="100%" height={height}>
                <Line x1="0" x2="100%" y1={zero} y2={zero} stroke={colors.secondary} />
                {bar(month, 'income')}
                {bar(month, 'expense')}
                {month.categories.length > 0 && (
                  <Circle
                    cx="50%"
                    cy={zero - lengthOf(month.net)}
                    r={5.5}
                    fill={colors.gold}
                    stroke={colors.card}
                    strokeWidth={2}
                  />
                )}
              </Svg>
              <Text
                center
                variant="label"
                maxFontSizeMultiplier={1.4}
                tone={isChosen ? 'text' : 'secondary'}
              >
                {labelOf(month.month)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm },
  legend: { padding: space.sm, rowGap: 0 },
  column: { flex: 1, alignSelf: 'stretch', borderRadius: radius.control, paddingBottom: space.xs },
});
