import { newComment, type Task } from '@ttpm/domain/tasks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Labelled } from '@/components/forms/Fields';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Row } from '@/components/ui/Layout';
import { ErrorNote } from '@/components/ui/States';
import { useComments } from '@/hooks/tasks/useActivity';
import { useDraft } from '@/hooks/tasks/useDraft';
import { useTaskReports } from '@/hooks/tasks/useTaskReports';
import { ChosenPhotos, PhotoButtons } from './PhotoPicker';

interface Attempt {
  isBusy?: boolean;
  fault?: string;
  error?: unknown;
}

/** Words, photos or both. What is not yet sent is kept while the user is on other pages. */
export function CommentBox({ task }: { task: Task }) {
  const { t } = useTranslation('tasks');
  const comments = useComments(task);
  const { addPhoto } = useTaskReports(task);
  const [{ text, photos }, changeDraft] = useDraft(`comment ${task.id}`);
  const [{ isBusy, fault, error }, setAttempt] = useState<Attempt>({});

  async function send() {
    const { data: words, error: invalid } = newComment.shape.text.safeParse(text);
    const problem = invalid?.issues[0]?.message;
    const isPhotosAlone = problem === 'required' && photos.length > 0;
    if (problem && !isPhotosAlone) return setAttempt({ fault: problem });

    setAttempt({ isBusy: true });
    try {
      if (words) await comments.add(words);
      // Keeps whatever was typed while the comment was being sent.
      changeDraft(({ text: typed }) => ({
        text: typed.startsWith(text) ? typed.slice(text.length) : typed,
      }));
      for (const photo of photos) {
        await addPhoto(photo);
        changeDraft((draft) => ({ photos: draft.photos.filter((other) => other !== photo) }));
      }
      setAttempt({});
    } catch (error) {
      setAttempt({ error });
    }
  }

  function type(typed: string) {
    changeDraft(() => ({ text: typed }));
    if (fault) setAttempt({});
  }

  return (
    <>
      <Labelled label={t('comment')} fault={fault}>
        <Input
          multiline
          label={t('comment')}
          value={text}
          invalid={Boolean(fault)}
          onChangeText={type}
          style={{ minHeight: 64 }}
        />
      </Labelled>
      <ChosenPhotos photos={photos} onChange={changeDraft} />
      <ErrorNote error={error} />
      <Row wrap gap="xs">
        <PhotoButtons task={task} photos={photos} onChange={changeDraft} />
        <View style={{ flexGrow: 1 }} />
        <Button kind="tinted" icon="send" label={t('send')} busy={isBusy} onPress={send} />
      </Row>
    </>
  );
}
