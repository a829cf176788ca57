import { zodResolver } from '@hookform/resolvers/zod';
import { kioskFields, type Kiosk } from '@ttpm/domain/kiosks/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Menu } from '@/components/ui/Menu';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useFormat } from '@/hooks/ui/useFormat';
import { SetUpSheet } from './SetUpSheet';

interface SheetProps {
  kiosk: Kiosk;
  onClose: () => void;
}

function RenameSheet({ kiosk: { id, name }, onClose }: SheetProps) {
  const { t } = useTranslation('kiosks');
  const rename = useOnlineAction((call, fields: Pick<Kiosk, 'name'>) =>
    call('PATCH /kiosks/:id', { id, ...fields }),
  );
  const form = useForm({ resolver: zodResolver(kioskFields), defaultValues: { name } });
  return (
    <FormSheet
      needsConnection
      title={t('rename')}
      form={form}
      onSubmit={(fields) => rename.run(fields)}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label={t('name')} hint={t('nameHint')} />
    </FormSheet>
  );
}

const endings = { switchOff: 'POST /kiosks/:id/switch-off', remove: 'DELETE /kiosks/:id' } as const;

function EndSheet({ kiosk, how, onClose }: SheetProps & { how: keyof typeof endings }) {
  const { t } = useTranslation('kiosks');
  const end = useOnlineAction((call) => call(endings[how], { id: kiosk.id }));
  return (
    <ConfirmSheet
      danger
      title={t(`${how}.question`, { name: kiosk.name })}
      message={t('endingExplanation')}
      confirmLabel={t(`${how}.action`)}
      onConfirm={() => end.run()}
      onClose={onClose}
    />
  );
}

export function KioskRow({ kiosk }: { kiosk: Kiosk }) {
  const { t } = useTranslation('kiosks');
  const format = useFormat();
  const [sheet, setSheet] = useState<'setUp' | 'rename' | keyof typeof endings>();
  const onClose = () => setSheet(undefined);
  const { name, isOn, lastTapAt } = kiosk;
  return (
    <>
      <ListRow
        title={name}
        caption={lastTapAt ? t('lastTap', { time: format.dateTime(lastTapAt) }) : t('noTapsYet')}
        start={<Icon name="tablet" size={24} />}
        end={<Badge label={t(isOn ? 'on' : 'off')} tone={isOn ? 'good' : 'warning'} />}
        action={
          <Menu
            label={t('moreFor', { name })}
            items={[
              { icon: 'tablet', label: t('setUp.here'), onPress: () => setSheet('setUp') },
              { icon: 'edit-2', label: t('rename'), onPress: () => setSheet('rename') },
              isOn && {
                icon: 'power',
                label: t('switchOff.action'),
                onPress: () => setSheet('switchOff'),
              },
              {
                icon: 'trash-2',
                tone: 'danger',
                label: t('remove.action'),
                onPress: () => setSheet('remove'),
              },
            ]}
          />
        }
      />
      {sheet === 'setUp' && <SetUpSheet kiosk={kiosk} onClose={onClose} />}
      {sheet === 'rename' && <RenameSheet kiosk={kiosk} onClose={onClose} />}
      {(sheet === 'switchOff' || sheet === 'remove') && (
        <EndSheet kiosk={kiosk} how={sheet} onClose={onClose} />
      )}
    </>
  );
}
