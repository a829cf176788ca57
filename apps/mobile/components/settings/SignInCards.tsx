import { useTranslation } from 'react-i18next';
import { ConfirmedAction } from '@/components/people/ConfirmedAction';
import { Badge } from '@/components/ui/Badge';
import { Card, Line } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useDevices, usePasskeys, useRevoke } from '@/hooks/settings/useSignInMethods';
import { useFormat } from '@/hooks/ui/useFormat';
import { canUsePasskeys } from '@/services/device/passkeys';
import { AddPasskey } from './Passkeys';

const kinds = {
  passkeys: { route: 'DELETE /passkeys/:id', icon: 'trash-2' },
  devices: { route: 'DELETE /sessions/:id', icon: 'log-out' },
} as const;

function Revoke({ kind, id, name }: { kind: keyof typeof kinds; id: string; name: string }) {
  const { t } = useTranslation('settings');
  const { route, icon } = kinds[kind];
  const revoke = useRevoke(route, id);
  return (
    <ConfirmedAction
      compact
      icon={icon}
      label={t(`${kind}.revoke`)}
      title={t(`${kind}.revokeTitle`, { name })}
      message={t(`${kind}.revokeMessage`)}
      onConfirm={() => revoke.run()}
    />
  );
}

export function PasskeysCard() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  return (
    <QueryView query={usePasskeys()}>
      {({ items }) => (
        <Card>
          {items.map(({ id, name, createdAt, usedAt }) => (
            <Line
              key={id}
              icon="key"
              title={name}
              caption={t(usedAt ? 'lastUsed' : 'added', {
                when: format.dateTime(usedAt ?? createdAt),
              })}
              end={<Revoke kind="passkeys" id={id} name={name} />}
            />
          ))}
          {items.length === 0 && <Text tone="secondary">{t('passkeys.about')}</Text>}
          {canUsePasskeys() ? (
            <AddPasskey />
          ) : (
            <Text tone="secondary">{t('passkeys.unsupported')}</Text>
          )}
        </Card>
      )}
    </QueryView>
  );
}

export function DevicesCard() {
  const { t } = useTranslation('settings');
  const format = useFormat();
  return (
    <QueryView query={useDevices()}>
      {({ items }) => (
        <Card>
          {items.map(({ id, deviceName, refreshedAt, current }) => {
            const name = deviceName ?? t('devices.unnamed');
            const here = <Badge tone="good" label={t('devices.current')} />;
            return (
              <Line
                key={id}
                icon="smartphone"
                title={name}
                caption={t('lastUsed', { when: format.dateTime(refreshedAt) })}
                end={current ? here : <Revoke kind="devices" id={id} name={name} />}
              />
            );
          })}
        </Card>
      )}
    </QueryView>
  );
}
