import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { describeProblem } from '@/services/language/i18n';
import { useQueue } from '@/stores/queue';

/** Marks a record that has an unsent or refused edit. The banner leads to what can be done about it. */
export function SyncMark({ recordId }: { recordId: string }) {
  const { t } = useTranslation('sync');
  const command = useQueue(({ commands }) => {
    const own = commands.filter((edit) => edit.recordId === recordId);
    return own.find(({ problem }) => problem) ?? own[0];
  });
  if (!command) return null;
  const { problem } = command;
  return (
    <Row>
      {problem ? (
        <Badge tone="danger" icon="alert-circle" label={describeProblem(problem)} />
      ) : (
        <Badge tone="warning" icon="upload-cloud" label={t('waiting')} />
      )}
    </Row>
  );
}
