import type { ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { ErrorNote } from '@/components/ui/States';
import { useIsOnline } from '@/hooks/data/useOnline';
import { useSubmit } from '@/hooks/ui/useSubmit';

interface Props<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  /** The sheet closes when this succeeds. What it throws is shown, and the form keeps its contents. */
  onSubmit: (values: Output) => unknown;
  onClose: () => void;
  submitLabel?: string;
  /** Disables the button offline, for an action that is never queued. */
  needsConnection?: boolean;
  children: ReactNode;
}

export function FormSheet<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { title, form, onSubmit, onClose, submitLabel, needsConnection, children } = props;
  const { t } = useTranslation();
  const { isDirty, errors, isSubmitted } = form.formState;
  const isBlocked = !useIsOnline() && needsConnection;
  const { submit, error, busy } = useSubmit(form, async (values) => {
    await onSubmit(values);
    onClose();
  });

  const footer = (
    <>
      <ErrorNote error={error} />
      {isSubmitted && Object.keys(errors).length > 0 && (
        <Note tone="warning" label={t('checkFields')} />
      )}
      {isBlocked && <Note tone="warning" icon="wifi-off" label={t('needsConnection')} />}
      <Button label={submitLabel ?? t('save')} busy={busy} disabled={isBlocked} onPress={submit} />
    </>
  );
  return (
    <Sheet title={title} hasUnsaved={isDirty} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
