import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space, tint } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat } from '@/hooks/ui/useFormat';
import { useConnection } from '@/stores/connection';

/** Says that the server was restored from a backup, until the user closes it. */
export function RestoreNotice() {
  const { t } = useTranslation(['sync', 'common']);
  const [format, colors] = [useFormat(), useColors()];
  const wentBackTo = useConnection((connection) => connection.wentBackTo);
  if (!wentBackTo) return null;
  return (
    <Row
      role="alert"
      style={{
        backgroundColor: tint(colors.warning),
        paddingStart: space.lg,
        paddingVertical: space.xs,
      }}
    >
      <Icon name="rotate-ccw" tone="warning" />
      <Text grow tone="warning">
        {t('restored', { time: format.dateTime(wentBackTo) })}
      </Text>
      <IconButton
        icon="x"
        label={t('common:close')}
        onPress={() => useConnection.setState({ wentBackTo: undefined })}
      />
    </Row>
  );
}
