import { photosByEntry } from '@ttpm/domain/tasks/activity';
import type { Activity, Task } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { SectionLabel } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';
import { useActivity, useComments } from '@/hooks/tasks/useActivity';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { ActivityEntry, ActivityFeed } from './ActivityFeed';
import { CommentBox } from './CommentBox';
import { TaskPhotos } from './TaskPhotos';

export function TaskActivity({ task }: { task: Task }) {
  const { t } = useTranslation(['tasks', 'common']);
  const { employeeId } = useWorkspace();
  const feed = useActivity('tasks', task.id);
  const comments = useComments(task);
  const [deleting, setDeleting] = useState<Activity>();

  const { name: ownName } = useAccount();
  const photoIds = photosByEntry(feed.data ?? []);

  function renderEntry(entry: Activity) {
    const ids = photoIds.get(entry.id);
    if (entry.kind === 'photo' && !ids) return null;
    const isOwnComment = entry.kind === 'comment' && entry.authorId === employeeId;
    const end = isOwnComment && (
      <IconButton icon="trash-2" label={t('deleteComment')} onPress={() => setDeleting(entry)} />
    );
    // An unsent photo has no name on it yet.
    const named = { ...entry, authorName: entry.authorName || ownName };
    const photos = ids && <TaskPhotos task={task} ids={ids} />;
    return <ActivityEntry key={entry.id} entry={named} end={end} photos={photos} />;
  }

  return (
    <>
      <SectionLabel>{t('activity')}</SectionLabel>
      <Card style={{ gap: space.md }}>
        <CommentBox task={task} />
        <ActivityFeed feed={feed} renderEntry={renderEntry} />
      </Card>
      {deleting && (
        <ConfirmSheet
          danger
          title={t('deleteComment')}
          message={deleting.text}
          confirmLabel={t('common:delete')}
          onConfirm={() => comments.remove(deleting)}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </>
  );
}
