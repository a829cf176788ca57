import { zodResolver } from '@hookform/resolvers/zod';
import { newComment, type Activity, type Task } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { ErrorNote } from '@/components/ui/States';
import { SectionLabel } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useActivity, useComments } from '@/hooks/tasks/useActivity';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { ActivityEntry, ActivityFeed } from './ActivityFeed';

function CommentBox({ onSend }: { onSend: (text: string) => Promise<unknown> }) {
  const { t } = useTranslation('tasks');
  const form = useForm({ resolver: zodResolver(newComment), defaultValues: { text: '' } });
  const { submit, error, busy } = useSubmit(form, async ({ text }) => {
    const sent = form.getValues('text');
    await onSend(text);
    // Keeps any text that was typed while the comment was being sent.
    const typed = form.getValues('text');
    form.reset({ text: typed.startsWith(sent) ? typed.slice(sent.length) : typed });
  });
  return (
    <>
      <TextField
        control={form.control}
        name="text"
        label={t('comment')}
        multiline
        style={{ minHeight: 64 }}
      />
      <ErrorNote error={error} />
      <Button
        kind="tinted"
        icon="send"
        label={t('send')}
        busy={busy}
        onPress={submit}
        style={{ alignSelf: 'flex-end' }}
      />
    </>
  );
}

export function TaskActivity({ task }: { task: Task }) {
  const { t } = useTranslation(['tasks', 'common']);
  const { employeeId } = useWorkspace();
  const feed = useActivity('tasks', task.id);
  const comments = useComments(task);
  const [deleting, setDeleting] = useState<Activity>();

  function renderEntry(entry: Activity) {
    const isOwnComment = entry.kind === 'comment' && entry.authorId === employeeId;
    const end = isOwnComment && (
      <IconButton icon="trash-2" label={t('deleteComment')} onPress={() => setDeleting(entry)} />
    );
    return <ActivityEntry key={entry.id} entry={entry} end={end} />;
  }

  return (
    <>
      <SectionLabel>{t('activity')}</SectionLabel>
      <Card style={{ gap: space.md }}>
        <CommentBox onSend={comments.add} />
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
