import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Sheet';

interface Props {
  name: string;
  /** Explains the effect of deleting, in the confirmation. */
  message: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteButton({ name, message, onDelete }: Props) {
  const { t } = useTranslation(['schedule', 'common']);
  const [isAsking, setAsking] = useState(false);
  const label = t('common:delete');
  return (
    <>
      <Button
        kind="plain"
        tone="danger"
        icon="trash-2"
        label={label}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          danger
          title={t('deleteTitle', { name })}
          message={message}
          confirmLabel={label}
          onConfirm={onDelete}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
