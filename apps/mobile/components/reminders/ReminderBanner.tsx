import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space, tint } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { dismissReminder } from '@/services/reminders/scheduler';
import { useReminders } from '@/stores/reminders';
import { ReminderHint } from './ReminderHint';

/** Shows the reminders that the device may not, newest first and one at a time. */
export function ReminderBanner() {
  const { t } = useTranslation('reminders');
  const backgroundColor = tint(useColors().link);
  const due = useReminders((reminders) => reminders.due);
  const reminder = due.at(-1);
  if (!reminder) return null;
  const { title, body, link } = reminder;

  return (
    <Column
      role="alert"
      gap="none"
      style={{ backgroundColor, paddingHorizontal: space.lg, paddingVertical: space.sm }}
    >
      <Row>
        <Touchable
          aria-label={t('open', { title })}
          style={{ flex: 1 }}
          onPress={() => {
            void dismissReminder(reminder);
            router.push(link);
          }}
        >
          <Row style={{ minHeight: size.target }}>
            <Icon name="bell" tone="link" />
            <Column gap="none" grow>
              <Text variant="strong" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="caption">{body}</Text>
            </Column>
            {due.length > 1 && <Text variant="label">{t('more', { number: due.length - 1 })}</Text>}
          </Row>
        </Touchable>
        <IconButton icon="x" label={t('dismiss')} onPress={() => dismissReminder(reminder)} />
      </Row>
      <ReminderHint />
    </Column>
  );
}
