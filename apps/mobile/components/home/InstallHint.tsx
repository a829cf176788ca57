import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { space } from '@/constants/theme';
import { installSteps } from '@/services/device/install';
import { usePreferences } from '@/stores/preferences';
import { useQueue } from '@/stores/queue';

/** Safari erases a site's storage, unsent edits included, after a week away, unless it is installed. */
export function InstallHint() {
  const { t } = useTranslation();
  const isHidden = usePreferences(({ installHintHidden }) => installHintHidden);
  // On an iPhone the installed app has storage of its own, so edits that wait here must go first.
  const hasUnsent = useQueue(({ commands }) => commands.length > 0);
  const steps = installSteps();
  if (isHidden || hasUnsent || !steps) return null;
  const hide = () => usePreferences.setState({ installHintHidden: true });
  return (
    <Card edge="link" style={{ padding: space.md }}>
      <Line
        icon="smartphone"
        title={t('home.install.title')}
        caption={t(`home.install.${steps}`)}
        end={<IconButton icon="x" label={t('home.install.hide')} onPress={hide} />}
      />
    </Card>
  );
}
