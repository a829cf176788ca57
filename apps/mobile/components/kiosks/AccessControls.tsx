import type { KioskAccess } from '@ttpm/domain/kiosks/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Card';
import { Toggle } from '@/components/ui/Choices';
import { ErrorNote } from '@/components/ui/States';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { PinSheet } from './PinSheet';

export function PinLine({ person }: { person: KioskAccess }) {
  const { t } = useTranslation('kiosks');
  const [isSetting, setSetting] = useState(false);
  return (
    <>
      <Line
        icon="hash"
        title={t('fields.pin')}
        caption={t(person.hasPin ? 'pin.isSet' : 'pin.isMissing')}
        end={
          <Button
            kind="tinted"
            label={t(person.hasPin ? 'pin.change' : 'pin.set')}
            onPress={() => setSetting(true)}
          />
        }
      />
      {isSetting && <PinSheet person={person} onClose={() => setSetting(false)} />}
    </>
  );
}

/** What a manager sets for one person. */
export function AccessControls({ person }: { person: KioskAccess }) {
  const { t } = useTranslation('kiosks');
  const workspace = useWorkspace();
  const change = useOnlineAction((call, kioskOnly: boolean) =>
    call('PATCH /kiosk-access/:id', { id: person.id, kioskOnly }),
  );
  return (
    <>
      <PinLine person={person} />
      {mayActOn(workspace, person.id) && (
        <Toggle
          label={t('kioskOnly.label')}
          caption={t('kioskOnly.caption')}
          value={person.kioskOnly}
          onChange={(value) => void change.run(value).catch(() => undefined)}
        />
      )}
      <ErrorNote error={change.error} />
    </>
  );
}
