import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useReminders } from '@/stores/reminders';

/** Says why reminders show only inside the app, and where to change that. Otherwise nothing. */
export function ReminderHint() {
  const { t } = useTranslation('reminders');
  const permission = useReminders((reminders) => reminders.permission);
  if (permission !== 'denied' && permission !== 'unsupported') return null;
  return (
    <Row>
      <Text grow variant="caption" tone="secondary">
        {t(permission)}
      </Text>
      {permission === 'denied' && (
        <Button kind="plain" label={t('openSettings')} onPress={() => Linking.openSettings()} />
      )}
    </Row>
  );
}
