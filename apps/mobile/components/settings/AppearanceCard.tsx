import { useTranslation } from 'react-i18next';
import { Labelled } from '@/components/forms/Fields';
import { Card } from '@/components/ui/Card';
import { Segments } from '@/components/ui/Choices';
import { usePreferences } from '@/stores/preferences';

const themes = ['dark', 'light', 'system'] as const;
const languages = ['en', 'ar', 'device'] as const;

export function AppearanceCard() {
  const { t } = useTranslation(['settings', 'common']);
  const preferences = usePreferences();
  return (
    <Card>
      <Labelled label={t('theme')}>
        <Segments
          label={t('theme')}
          options={themes.map((value) => ({ value, label: t(`themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => usePreferences.setState({ theme })}
        />
      </Labelled>
      <Labelled label={t('language')}>
        <Segments
          label={t('language')}
          options={languages.map((value) => ({
            value,
            label: value === 'device' ? t('themes.system') : t(`common:values.language.${value}`),
          }))}
          value={preferences.language}
          onChange={(language) => usePreferences.setState({ language })}
        />
      </Labelled>
    </Card>
  );
}
