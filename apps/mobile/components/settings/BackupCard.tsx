import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Card, Fact } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useBackupStatus } from '@/hooks/settings/useBackupStatus';
import { useFormat } from '@/hooks/ui/useFormat';

export function BackupCard() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  return (
    <QueryView query={useBackupStatus()}>
      {({ backupAt, overdue }) => (
        <Card>
          <Fact
            label={t('backups.last')}
            value={backupAt ? format.dateTime(backupAt) : t('backups.none')}
            tone={overdue ? 'danger' : undefined}
          />
          {overdue ? (
            <Note tone="danger" icon="alert-triangle" label={t('backups.overdue')} />
          ) : (
            <Text variant="caption" tone="secondary">
              {t('backups.about')}
            </Text>
          )}
        </Card>
      )}
    </QueryView>
  );
}
