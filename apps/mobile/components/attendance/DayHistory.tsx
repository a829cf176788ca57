import { measuredSchema, type HistoryEntry, type Tap } from '@ttpm/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Card, Fact } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useFormat } from '@/hooks/ui/useFormat';
import { BeforeAfter } from './BeforeAfter';

export function TapLine({ tap: { kind, at, kioskName, unconfirmed } }: { tap: Tap }) {
  const { t } = useTranslation('attendance');
  const words = [
    t('request.tapped', { tap: t(`taps.${kind}`), time: useFormat().dateTime(at) }),
    kioskName && t(unconfirmed ? 'history.kioskUnconfirmed' : 'history.kiosk', { name: kioskName }),
  ];
  return (
    <Text variant="caption" tone="secondary">
      {words.filter(Boolean).join(' · ')}
    </Text>
  );
}

const kindsThatChangeTimes: HistoryEntry['kind'][] = ['corrected', 'approved', 'moved'];

interface Props {
  date: string;
  entry: HistoryEntry;
  paidBreakMinutes?: number;
}

export function HistoryCard({ entry, ...day }: Props) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { duration } = useTimeWords();
  const { kind, byName: name, at, before, after, reason, details } = entry;
  const { tap, cause, figures, overtimeMinutes = 0 } = details;
  if (tap) return <TapLine tap={tap} />;
  const changed = measuredSchema
    .keyof()
    .options.filter((figure) => figures?.before[figure] !== figures?.after[figure]);
  return (
    <Card>
      <Text variant="strong">
        {cause
          ? t(`history.causes.${cause}`)
          : t(`history.${kind}`, { name, overtime: duration(overtimeMinutes) })}
      </Text>
      {kindsThatChangeTimes.includes(kind) && (
        <BeforeAfter {...day} before={before} after={after} />
      )}
      {figures &&
        changed.map((figure) => (
          <Fact
            key={figure}
            label={t(`totals.${figure}`)}
            value={t('history.wasNow', {
              was: duration(figures.before[figure]),
              now: duration(figures.after[figure]),
            })}
          />
        ))}
      {reason ? <Text>{reason}</Text> : null}
      <Text variant="caption" tone="secondary">
        {cause || kind === 'moved' ? `${name} · ${format.dateTime(at)}` : format.dateTime(at)}
      </Text>
    </Card>
  );
}
