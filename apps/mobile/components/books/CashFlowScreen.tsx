import { shareOf } from '@ttpm/domain/books/cashFlow';
import { invoiceEffects, transactionEffects } from '@ttpm/domain/books/edits';
import type { CashFlowMonth, Kind } from '@ttpm/domain/books/schemas';
import { categoryName } from '@ttpm/domain/books/starterCategories';
import { monthOf } from '@ttpm/domain/calendar';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Card, Fact, Figure } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Bar } from '@/components/ui/Progress';
import { Screen } from '@/components/ui/Screen';
import { Empty, QueryView } from '@/components/ui/States';
import { MonthStepper } from '@/components/ui/Stepper';
import { SectionLabel } from '@/components/ui/Text';
import { withText } from '@/components/ui/textScale';
import { useCashFlow } from '@/hooks/books/useCashFlow';
import { usePendingEdits } from '@/hooks/data/useEdits';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { useIsRtl } from '@/hooks/ui/useIsRtl';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { CashFlowChart } from './CashFlowChart';
import { kindTones } from './tones';

const kinds = ['income', 'expense'] as const;
const figureWidth = { flexBasis: withText(136) };

function Breakdown({ month, kind }: { month: CashFlowMonth; kind: Kind }) {
  const { t } = useTranslation('books');
  const money = useMoney();
  const language = useIsRtl() ? 'ar' : 'en';
  const categories = month.categories
    .filter((category) => category.kind === kind)
    .map((category) => ({ ...category, name: categoryName(category, language) }));
  if (categories.length === 0) return null;
  return (
    <Card>
      <SectionLabel>{t(`cashFlow.${kind}ByCategory`)}</SectionLabel>
      {categories.map(({ categoryId, name, total }) => (
        <Column key={categoryId} gap="xs">
          <Fact label={name} value={money.show(total, baseCurrency)} />
          <Bar
            label={name}
            tone={kindTones[kind]}
            percent={Math.round(100 * shareOf(total, month[kind]))}
          />
        </Column>
      ))}
    </Card>
  );
}

function MonthFigures({ month }: { month: CashFlowMonth }) {
  const { t } = useTranslation(['books', 'common']);
  const [money, pages] = [useMoney(), usePages()];
  const toTransactions = {
    label: t('common:destinations.transactions'),
    onPress: () => pages.open('transactions'),
  };
  return (
    <>
      <Row wrap gap="md">
        {kinds.map((kind) => (
          <Figure
            key={kind}
            label={t(`groups.${kind}`)}
            value={money.show(month[kind], baseCurrency)}
            edge={kindTones[kind]}
            style={figureWidth}
          />
        ))}
        <Figure
          label={t('cashFlow.net')}
          value={money.show(month.net, baseCurrency)}
          edge="gold"
          style={figureWidth}
        />
      </Row>
      {kinds.map((kind) => (
        <Breakdown key={kind} month={month} kind={kind} />
      ))}
      {month.categories.length === 0 && (
        <Empty icon="trending-up" message={t('cashFlow.empty')} action={toTransactions} />
      )}
    </>
  );
}

export function CashFlowScreen() {
  const { t } = useTranslation(['books', 'common']);
  const format = useFormat();
  const [chosen, setChosen] = useState(monthOf(format.today()));
  const query = useCashFlow(chosen);
  const unsent = usePendingEdits({ ...transactionEffects, ...invoiceEffects });
  return (
    <Screen title={t('common:destinations.cash-flow')} subtitle={t('cashFlow.subtitle')}>
      <MonthStepper month={chosen} onChange={setChosen} />
      {unsent.length > 0 && (
        <Note tone="warning" icon="upload-cloud" label={t('cashFlow.unsent')} />
      )}
      <QueryView query={query}>
        {(months) => {
          const month = months.find((one) => one.month === chosen);
          return (
            <>
              <CashFlowChart months={months} chosen={chosen} onChoose={setChosen} />
              {month && <MonthFigures month={month} />}
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
