import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Empty } from '@/components/ui/States';
import { WorkspaceContext } from '@/hooks/workspaces/useWorkspace';
import { useWorkspaces } from '@/hooks/workspaces/useWorkspaces';
import { reconnectHub } from '@/services/hub/hub';
import { describeProblem } from '@/services/language/i18n';
import type { Command } from '@/services/queue/command';
import { conflictsIn, isUncontested } from '@/services/queue/conflicts';
import { unheld } from '@/services/queue/order';
import { chooseVersions } from '@/services/queue/queue';
import { useQueue } from '@/stores/queue';
import { ConflictCard } from './ConflictCard';
import { UnsentCard } from './UnsentCard';

const cardsPerPage = 20;

const close = () => useQueue.setState({ isReviewing: false });

/** A card for each conflict, then for each edit that was refused, then for each that waits. */
function cardsFor(commands: Command[]) {
  const conflicts = conflictsIn(commands);
  const inConflict = new Set(conflicts.flatMap(({ conflict }) => conflict.commandIds));
  const others = commands.filter(({ id }) => !inConflict.has(id));
  const sorted = [
    ...others.filter(({ problem }) => problem),
    ...others.filter(({ problem }) => !problem),
  ];
  return {
    cards: [...conflicts, ...sorted.map((command) => ({ command, conflict: undefined }))],
    uncontested: conflicts.filter(({ conflict }) => isUncontested(conflict)),
    free: new Set(unheld(commands, ({ problem }) => problem !== undefined)),
  };
}

export function QueueSheet() {
  const { t } = useTranslation(['sync', 'common']);
  const { commands, holdUp } = useQueue();
  const workspaces = useWorkspaces().data;
  const { cards, uncontested, free } = useMemo(() => cardsFor(commands), [commands]);
  const [shownCount, setShownCount] = useState(cardsPerPage);
  const [hadEdits] = useState(commands.length > 0);
  useEffect(() => {
    if (hadEdits && commands.length === 0) close();
  }, [hadEdits, commands.length]);

  return (
    <Sheet title={t('title')} onClose={close}>
      {holdUp && holdUp.status !== 500 && <Note tone="warning" label={describeProblem(holdUp)} />}
      {commands.length === 0 && (
        <Empty
          icon="check-circle"
          message={t('nothingWaits')}
          action={{ label: t('common:retry'), onPress: reconnectHub }}
        />
      )}
      {uncontested.length > 1 && (
        <Button
          label={t('keepBothForAll', { number: uncontested.length })}
          onPress={() =>
            chooseVersions(uncontested.map(({ command, conflict }) => [command, 'mine', conflict]))
          }
        />
      )}
      {cards.slice(0, shownCount).map(({ command, conflict }) => (
        // An edit is shown and mended in its own workspace, whichever is open.
        <WorkspaceContext
          key={command.id}
          value={workspaces?.find(({ id }) => id === command.workspaceId)}
        >
          {conflict ? (
            <ConflictCard command={command} conflict={conflict} />
          ) : (
            <UnsentCard command={command} isHeld={!free.has(command)} />
          )}
        </WorkspaceContext>
      ))}
      {cards.length > shownCount && (
        <Button
          kind="plain"
          label={t('showMore', { number: cards.length - shownCount })}
          onPress={() => setShownCount(shownCount + cardsPerPage)}
        />
      )}
    </Sheet>
  );
}
