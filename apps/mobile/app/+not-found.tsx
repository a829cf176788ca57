import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/shell/Header';
import { Empty } from '@/components/ui/States';

export default function NotFound() {
  const { t } = useTranslation();
  return (
    <>
      <Header title={t('appName')} />
      <Empty
        icon="compass"
        message={t('noSuchPage')}
        action={{ label: t('home.title'), onPress: () => router.replace('/') }}
      />
    </>
  );
}
