import { zodResolver } from '@hookform/resolvers/zod';
import { pinFields, type KioskAccess } from '@ttpm/domain/kiosks/schemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { randomPin } from '@/services/kiosks/randomPin';
import { showToast } from '@/stores/toast';

export function PinSheet({ person, onClose }: { person: KioskAccess; onClose: () => void }) {
  const { t } = useTranslation('kiosks');
  const isOwn = useWorkspace().employeeId === person.id;
  const save = useOnlineAction((call, pin: string) =>
    call('PUT /kiosk-access/:id/pin', { id: person.id, pin }),
  );
  const form = useForm({
    resolver: zodResolver(pinFields),
    // Left to choose for a whole team, a manager would give everyone the same.
    defaultValues: { pin: isOwn ? '' : randomPin() },
  });
  return (
    <FormSheet
      needsConnection
      title={isOwn ? t('pin.own') : t('pin.of', { name: person.name })}
      form={form}
      onSubmit={({ pin }) => save.run(pin).then(() => showToast(t('pin.saved')))}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="pin"
        label={t('fields.pin')}
        hint={t(isOwn ? 'pin.ownHint' : 'pin.hint')}
        inputMode="numeric"
        autoComplete="off"
        autoFocus={isOwn}
      />
    </FormSheet>
  );
}
