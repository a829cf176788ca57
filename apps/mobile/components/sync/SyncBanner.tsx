import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space, tint } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useConnection } from '@/stores/connection';
import { reviewQueue, useQueue } from '@/stores/queue';
import { QueueSheet } from './QueueSheet';
import { RestoreNotice } from './RestoreNotice';

export function SyncBanner() {
  const { t } = useTranslation(['sync', 'common']);
  const colors = useColors();
  const isDatabaseAway = useConnection((state) => state.isOnline && state.isDatabaseAway);
  // The hub goes down with the database, and the phone's own connection is then not to blame.
  const isOffline =
    useConnection(({ isOnline, hub }) => !isOnline || hub === 'down') && !isDatabaseAway;
  const { commands, holdUp, isReviewing } = useQueue();
  const refused = commands.filter(({ problem }) => problem).length;
  const isHeldUp = isDatabaseAway || (holdUp !== undefined && commands.length > refused);
  const cause = isDatabaseAway
    ? 'database_unavailable'
    : holdUp?.code === 'disk_full' && 'disk_full';
  const tone = refused > 0 ? 'danger' : 'warning';

  return (
    <>
      {(isOffline || isHeldUp || refused > 0) && (
        <Touchable
          onPress={reviewQueue}
          aria-live="polite"
          style={{ backgroundColor: tint(colors[tone]) }}
        >
          <Row
            style={{
              minHeight: size.target,
              paddingHorizontal: space.lg,
              paddingVertical: space.xs,
            }}
          >
            <Icon name={isOffline ? 'wifi-off' : 'alert-circle'} tone={tone} />
            <Column gap="none" grow>
              {isOffline && (
                <Text variant="strong" tone={tone}>
                  {t('offline')}
                </Text>
              )}
              {!isOffline && isHeldUp && (
                <Text variant="strong" tone={tone}>
                  {t('heldUp')}
                </Text>
              )}
              {!isOffline && isHeldUp && cause && (
                <Text variant="caption" tone={tone}>
                  {t(`common:errors.${cause}`)}
                </Text>
              )}
              {refused > 0 && (
                <Text variant="strong" tone={tone}>
                  {t('refused', { count: refused })}
                </Text>
              )}
            </Column>
            {commands.length > refused && (
              <Text variant="label" tone={tone}>
                {t('waitingCount', { number: commands.length - refused })}
              </Text>
            )}
            <Icon name="chevron-right" tone={tone} />
          </Row>
        </Touchable>
      )}
      <RestoreNotice />
      {isReviewing && <QueueSheet />}
    </>
  );
}
