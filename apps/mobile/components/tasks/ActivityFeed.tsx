import type { Activity } from '@ttpm/domain/tasks/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartialNote } from '@/components/sync/PartialNote';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { LoadedList } from '@/hooks/data/useRecords';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useReminderText } from './useReminderText';

/** One sentence for each thing that an entry's author did. */
function useSentences({ kind, changes }: Activity): string[] {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const reminderText = useReminderText();
  if (kind === 'comment') return [];
  if (kind !== 'changed') return [t(`feed.${kind}`)];

  const { status, title, notes, dueAt, assigneeName, projectName } = changes;
  const { priority, repeat, reminderMinutes, archived, stepCount, needsPhoto } = changes;
  const set = (field: 'priority' | 'repeat' | 'reminderMinutes', value: string) =>
    t('feed.set', { field: t(`fields.${field}`), value });
  return [
    status && t(`feed.${status}`),
    title && t('feed.renamed', { title }),
    notes !== undefined && t(notes ? 'feed.notes' : 'feed.noNotes', { notes }),
    assigneeName !== undefined &&
      (assigneeName ? t('feed.assigned', { name: assigneeName }) : t('feed.unassigned')),
    projectName !== undefined &&
      (projectName ? t('feed.moved', { name: projectName }) : t('feed.noProject')),
    dueAt !== undefined &&
      (dueAt ? t('feed.deadline', { time: format.dateTime(dueAt) }) : t('feed.noDeadline')),
    priority && set('priority', t(`values.priority.${priority}`)),
    repeat && set('repeat', t(`values.repeat.${repeat}`)),
    reminderMinutes !== undefined && set('reminderMinutes', reminderText(reminderMinutes)),
    stepCount !== undefined && t('feed.steps', { number: stepCount }),
    needsPhoto !== undefined && t(needsPhoto ? 'feed.needsPhoto' : 'feed.needsNoPhoto'),
    archived !== undefined && t(archived ? 'feed.archived' : 'feed.restored'),
  ].flatMap((sentence) => sentence || []);
}

interface EntryProps {
  entry: Activity;
  /** Names the task, in a feed that covers several. */
  showsTask?: boolean;
  end?: ReactNode;
  /** Its photos. Without them, the entry only says that there was one. */
  photos?: ReactNode;
}

export function ActivityEntry({ entry, showsTask, end, photos }: EntryProps) {
  const { t } = useTranslation('tasks');
  const format = useFormat();
  const sentences = useSentences(entry).filter(() => entry.kind !== 'photo' || !photos);
  const bubble = {
    backgroundColor: useColors().border,
    borderRadius: radius.control,
    padding: space.sm,
  };
  return (
    <Row gap="md" style={{ alignItems: 'flex-start' }}>
      <Avatar name={entry.authorName} employeeId={entry.authorId} size={32} />
      <Column gap="xs" grow style={{ alignItems: 'flex-start' }}>
        <Row wrap style={{ rowGap: 0, alignSelf: 'stretch' }}>
          <Text variant="strong" numberOfLines={1}>
            {entry.authorName}
          </Text>
          <Text variant="caption" tone="secondary">
            {format.dateTime(entry.createdAt)}
          </Text>
          {entry.waited && <Badge icon="wifi-off" label={t('sentLater')} />}
        </Row>
        {showsTask && (
          <Text tone="link" numberOfLines={1} style={{ alignSelf: 'stretch' }}>
            {entry.taskTitle}
          </Text>
        )}
        {sentences.map((sentence) => (
          <Text key={sentence} tone="secondary" style={{ alignSelf: 'stretch' }}>
            {sentence}
          </Text>
        ))}
        {entry.text !== '' && (
          <Text
            selectable
            numberOfLines={showsTask ? 3 : undefined}
            style={[bubble, { maxWidth: '100%' }]}
          >
            {entry.text}
          </Text>
        )}
        {photos}
        <SyncMark recordId={entry.id} />
      </Column>
      {end}
    </Row>
  );
}

interface Props {
  feed: LoadedList<Activity>;
  renderEntry: (entry: Activity) => ReactNode;
}

export function ActivityFeed({ feed, renderEntry }: Props) {
  const { t } = useTranslation('tasks');
  return (
    <QueryView query={feed}>
      {(entries) => (
        <Column gap="lg">
          {feed.isPartial && <PartialNote />}
          {entries.length === 0 && !feed.isPartial && (
            <Text tone="secondary">{t('feed.empty')}</Text>
          )}
          {entries.map(renderEntry)}
          {feed.hasMore && (
            <Button kind="plain" label={t('feed.earlier')} onPress={() => feed.loadMore?.()} />
          )}
        </Column>
      )}
    </QueryView>
  );
}
