import { maxTitleLength, type TaskChanges } from '@ttpm/domain/tasks/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/tasks/useDraft';
import { useTaskEdits } from '@/hooks/tasks/useTaskEdits';
import { describeFault } from '@/services/language/i18n';

interface Props {
  label: string;
  /** Returns the fields other than the title. Called each time a task is added. */
  fields: () => TaskChanges;
  ref?: Ref<TextInput>;
}

/** Adds one task after another from their titles, with the keyboard staying open. */
export function QuickAdd({ label, fields, ref }: Props) {
  const { t } = useTranslation();
  const { add } = useTaskEdits();
  const { workspaceId, projectId } = useLocalSearchParams();
  const [{ text: typed }, changeDraft] = useDraft(`add ${workspaceId} ${projectId}`);
  const setTyped = (text: string) => changeDraft(() => ({ text }));
  const title = typed.trim();
  const isTooLong = title.length > maxTitleLength;

  async function submit() {
    if (!title || isTooLong) return;
    setTyped('');
    const isStored = await add({ ...fields(), title });
    if (!isStored) changeDraft(({ text }) => ({ text: `${title} ${text}`.trim() }));
  }

  return (
    <Column gap="xs">
      <Row>
        <Input
          ref={ref}
          label={label}
          placeholder={label}
          value={typed}
          invalid={isTooLong}
          onChangeText={setTyped}
          onSubmitEditing={submit}
          // Both keep the focus: `submitBehavior` on phones, `blurOnSubmit` in browsers.
          submitBehavior="submit"
          blurOnSubmit={false}
          style={{ flex: 1 }}
        />
        <Button icon="plus" label={t('add')} onPress={submit} />
      </Row>
      {isTooLong && (
        <Text role="alert" variant="caption" tone="danger">
          {describeFault(`too_long:${maxTitleLength}`)}
        </Text>
      )}
    </Column>
  );
}
