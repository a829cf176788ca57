import { historyOf, rateOn } from '@ttpm/domain/payroll/rates';
import type { PayRate, RateKind } from '@ttpm/domain/payroll/rateSchemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { useState } from 'react';
import { SyncMark } from '@/components/sync/SyncMark';
import { Badge, Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Column, Hairline } from '@/components/ui/Layout';
import { NotLoaded } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { usePayRates } from '@/hooks/payroll/usePayRates';
import { useDifferences } from '@/hooks/payroll/usePayroll';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { Differences } from './Differences';
import { useWording } from './explain';
import { RateSheet, type RateDraft } from './RateSheet';

interface HistoryProps {
  kind: RateKind;
  rates: PayRate[];
  /** Left out for someone who may only read. */
  onOpen?: (draft: RateDraft) => void;
}

function History({ kind, rates, onOpen }: HistoryProps) {
  const { t, format, money } = useWording();
  const all = historyOf(rates, kind);
  const history = all.some(({ amount }) => amount) ? all : [];
  const current = rateOn(history, format.today());
  const salary = rateOn(historyOf(rates, 'salary'), format.today());
  const isStranded = current?.amount && salary?.amount && current.currency !== salary.currency;
  return (
    <Column gap="xs">
      <SectionLabel>{t(`rates.${kind}.title`)}</SectionLabel>
      {history.length === 0 && <Text tone="secondary">{t(`rates.${kind}.none`)}</Text>}
      {[...history].reverse().map((rate) => (
        <Column key={rate.id} gap="none">
          <Line
            title={rate.amount ? money.show(rate.amount, rate.currency) : t('rates.ended')}
            caption={
              rate.startsOn
                ? t('rates.from', { date: format.date(rate.startsOn) })
                : t('rates.fromTheStart')
            }
            end={rate === current && <Badge tone="gold" label={t('rates.now')} />}
            onPress={onOpen && (() => onOpen({ kind, rate }))}
          />
          <SyncMark recordId={rate.id} />
        </Column>
      ))}
      {isStranded && <Note tone="warning" label={t('rates.stranded')} />}
      {onOpen && (
        <Button
          kind="tinted"
          label={t(`rates.${kind}.${history.length > 0 ? 'change' : 'set'}`)}
          onPress={() => onOpen({ kind })}
        />
      )}
    </Column>
  );
}

/** A person's salaries and standing allowance over time, for those who manage pay. */
export function PayCard({ employeeId }: { employeeId: string }) {
  const { t } = useWording();
  const list = usePayRates(employeeId);
  const differences = useDifferences({ employeeId }).data ?? [];
  const [draft, setDraft] = useState<RateDraft>();
  const onOpen = mayActOn(useWorkspace(), employeeId) ? setDraft : undefined;
  if (!list.data) return <NotLoaded {...list} />;
  return (
    <Card>
      <History kind="salary" rates={list.data} onOpen={onOpen} />
      <Hairline />
      <History kind="allowance" rates={list.data} onOpen={onOpen} />
      {differences.length > 0 && (
        <>
          <Hairline />
          <SectionLabel>{t('differences.waiting')}</SectionLabel>
          <Differences items={differences} />
        </>
      )}
      {draft && (
        <RateSheet
          {...draft}
          employeeId={employeeId}
          rates={list.data}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Card>
  );
}
