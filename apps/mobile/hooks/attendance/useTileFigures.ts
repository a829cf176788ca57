import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/ui/useFormat';
import { useAttentionCount } from './useAttention';
import { useClock } from './useClock';

export function useClockFigure() {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const record = useClock().data?.day.record;
  if (!record?.checkIn) return {};
  const kind = record.checkOut ? 'checkOut' : 'checkIn';
  return { figure: format.time(record.checkOut ?? record.checkIn), caption: t(`fields.${kind}`) };
}

export function useAttentionFigure() {
  const { t } = useTranslation('attendance');
  const count = useAttentionCount();
  return count ? { figure: count, caption: t('attention.title') } : {};
}
