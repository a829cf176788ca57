import type { Times } from '@ttpm/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';

interface Props {
  date: string;
  before: Times | null;
  after: Times | null;
}

export function BeforeAfter({ date, before, after }: Props) {
  const { t } = useTranslation('attendance');
  const { span } = useTimeWords();
  return (
    <Column gap="none">
      <Fact label={t('correct.before')} value={span(date, before)} tone="secondary" />
      <Fact label={t('correct.after')} value={span(date, after)} />
    </Column>
  );
}
