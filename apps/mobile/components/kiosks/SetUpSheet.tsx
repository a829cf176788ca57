import { zodResolver } from '@hookform/resolvers/zod';
import { kioskFields, type Kiosk } from '@ttpm/domain/kiosks/schemas';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useBecomeKiosk } from '@/hooks/kiosks/useKiosks';
import { loadKioskApp } from './KioskGate';

interface Props {
  /** Left out for a new kiosk. */
  kiosk?: Kiosk;
  suggestedName?: string;
  onClose: () => void;
}

/** Turns this device into a kiosk. */
export function SetUpSheet({ kiosk, suggestedName = '', onClose }: Props) {
  const { t } = useTranslation('kiosks');
  const become = useBecomeKiosk();
  const form = useForm({
    resolver: zodResolver(kioskFields),
    defaultValues: { name: kiosk?.name ?? suggestedName },
  });

  async function setUp({ name }: Pick<Kiosk, 'name'>) {
    // First, since a device that lost its signal in between would have nothing to show.
    await loadKioskApp();
    await become.run({ id: kiosk?.id, name });
  }

  return (
    <FormSheet
      needsConnection
      title={kiosk?.name ?? t('setUp.title')}
      submitLabel={t('setUp.confirm')}
      form={form}
      onSubmit={setUp}
      onClose={onClose}
    >
      <Text tone="secondary">{t('setUp.explanation')}</Text>
      {kiosk?.isOn && <Note tone="warning" label={t('setUp.replaces')} />}
      {!kiosk && (
        <TextField control={form.control} name="name" label={t('name')} hint={t('nameHint')} />
      )}
    </FormSheet>
  );
}
