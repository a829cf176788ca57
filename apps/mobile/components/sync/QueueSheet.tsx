import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ConfirmSheet, Sheet } from '@/components/ui/Sheet';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/ui/useFormat';
import { reconnectHub } from '@/services/hub/hub';
import { describeProblem } from '@/services/language/i18n';
import { sendable, type Command } from '@/services/queue/command';
import { discardEdit, retryEdit } from '@/services/queue/queue';
import { useConnection } from '@/stores/connection';
import { useQueue } from '@/stores/queue';
import { BothVersions } from './BothVersions';

const close = () => useQueue.setState({ isReviewing: false });

function UnsentEdit({ command, isHeld }: { command: Command; isHeld: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isDiscarding, setDiscarding] = useState(false);
  const { id, label, createdAt, problem } = command;
  const current = problem?.current;

  function retry() {
    if (useConnection.getState().hub === 'down') reconnectHub();
    void retryEdit(id);
  }

  return (
    <Card edge={problem ? 'danger' : 'warning'}>
      <Text variant="strong" numberOfLines={3}>
        {label}
      </Text>
      <Row wrap>
        <Text variant="caption" tone="secondary">
          {format.dateTime(createdAt)}
        </Text>
        {!problem && <Badge tone="warning" label={t(isHeld ? 'sync.held' : 'sync.waiting')} />}
      </Row>
      {problem && <Text tone="danger">{describeProblem(problem)}</Text>}
      {current && <BothVersions command={command} current={current} />}
      <Row wrap>
        <Button grow kind="tinted" label={t(current ? 'sync.keepMine' : 'retry')} onPress={retry} />
        <Button
          grow
          kind="outlined"
          tone="text"
          label={t(current ? 'sync.keepTheirs' : 'discard')}
          onPress={() => (current ? discardEdit(id) : setDiscarding(true))}
        />
      </Row>
      {isDiscarding && (
        <ConfirmSheet
          danger
          title={t('sync.discardTitle')}
          message={label}
          confirmLabel={t('discard')}
          onConfirm={() => void discardEdit(id)}
          onClose={() => setDiscarding(false)}
        />
      )}
    </Card>
  );
}

/** What waits or was refused, with Retry and Discard, and the choice on a conflict. */
export function QueueSheet() {
  const { t } = useTranslation();
  const { commands, holdUp } = useQueue();
  const free = new Set(sendable(commands));
  const [hadEdits] = useState(commands.length > 0);
  useEffect(() => {
    if (hadEdits && commands.length === 0) close();
  }, [hadEdits, commands.length]);

  return (
    <Sheet title={t('sync.title')} onClose={close}>
      {holdUp && <Note tone="warning" label={describeProblem(holdUp)} />}
      {commands.length === 0 && (
        <Empty
          icon="check-circle"
          message={t('sync.nothingWaits')}
          action={{ label: t('retry'), onPress: reconnectHub }}
        />
      )}
      {commands.map((command) => (
        <UnsentEdit key={command.id} command={command} isHeld={!free.has(command)} />
      ))}
    </Sheet>
  );
}
