import { maxTitleLength, type TaskChanges } from '@ttpm/domain/tasks/schemas';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Input } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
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
  const [typed, setTyped] = useState('');
  const title = typed.trim();
  const isTooLong = title.length > maxTitleLength;

  async function submit() {
    if (!title || isTooLong) return;
    setTyped('');
    const isStored = await add({ ...fields(), title });
    if (!isStored) setTyped((next) => `${title} ${next}`.trim());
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
