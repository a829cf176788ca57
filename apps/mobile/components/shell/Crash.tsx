import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Empty } from '@/components/ui/States';
import { Column } from '@/components/ui/Layout';
import { useColors } from '@/hooks/ui/useColors';

export function Crash({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  // In a browser, a reload also fetches a newer release, which may hold the fix.
  const onPress = Platform.OS === 'web' ? () => location.reload() : retry;
  return (
    <Column grow style={{ justifyContent: 'center', backgroundColor: useColors().page }}>
      <Empty
        icon="alert-circle"
        message={t('errors.crashed')}
        action={{ label: t('retry'), onPress }}
      />
    </Column>
  );
}
