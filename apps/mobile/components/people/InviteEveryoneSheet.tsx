import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Bar } from '@/components/ui/Progress';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useInviteEveryone, useUninvited } from '@/hooks/people/useInviteEveryone';
import { describeError } from '@/services/language/i18n';
import { OfflineNote } from './ConfirmedAction';

export function InviteEveryoneSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['people', 'common']);
  const uninvited = useUninvited();
  const { run, progress, isRunning, isOnline } = useInviteEveryone();
  const footer =
    uninvited.length === 0 && !isRunning ? (
      <Button label={t('everyone.done')} onPress={onClose} />
    ) : (
      <Button
        icon="send"
        label={t('everyone.send')}
        busy={isRunning}
        disabled={!isOnline}
        onPress={() => run(uninvited)}
      />
    );
  return (
    <Sheet title={t('everyone.title')} onClose={onClose} footer={footer}>
      {uninvited.length > 0 && !isRunning && (
        <Text>{t('everyone.message', { number: uninvited.length })}</Text>
      )}
      {progress && (
        <>
          <Text variant="strong">{t('everyone.progress', { ...progress })}</Text>
          <Bar percent={(100 * progress.sent) / progress.total} label={t('everyone.title')} />
          {progress.failures.map(({ person, error }) => (
            <Note
              key={person.id}
              tone="warning"
              label={`${person.name}: ${describeError(error)}`}
            />
          ))}
        </>
      )}
      <OfflineNote />
    </Sheet>
  );
}
