import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useFormat } from '@/hooks/ui/useFormat';
import { useConnection } from '@/stores/connection';

/** Says quietly that the screen is live, or when it last was. */
export function LiveMark() {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { hub, lastLiveAt } = useConnection();
  if (hub === 'live') return <Badge tone="good" icon="radio" label={t('live')} />;
  return (
    <Badge
      icon="pause"
      label={lastLiveAt ? t('lastLive', { time: format.time(lastLiveAt) }) : t('notLive')}
    />
  );
}
