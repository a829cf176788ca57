import { language as languageField } from '@ttpm/domain/accounts/schemas';
import { morningMailTime } from '@ttpm/domain/routines/schemas';
import { useTranslation } from 'react-i18next';
import { Labelled } from '@/components/forms/Fields';
import { Card } from '@/components/ui/Card';
import { Segments, Toggle } from '@/components/ui/Choices';
import { QueryView } from '@/components/ui/States';
import { useMorningMail } from '@/hooks/routines/useMorningMail';
import { useIsRtl } from '@/hooks/ui/useIsRtl';

/** A manager's own switch for the open organization. The mail starts in the app's language. */
export function MorningMailCard() {
  const { t } = useTranslation(['routines', 'common']);
  const mail = useMorningMail();
  const appLanguage = useIsRtl() ? 'ar' : 'en';
  return (
    <QueryView query={mail}>
      {({ isOn, language }) => (
        <Card>
          <Toggle
            label={t('mail.title')}
            caption={t('mail.caption', { time: morningMailTime })}
            value={isOn}
            onChange={(wanted) => mail.choose({ isOn: wanted, language: appLanguage })}
          />
          {isOn && (
            <Labelled label={t('mail.language')}>
              <Segments
                label={t('mail.language')}
                options={languageField.options.map((value) => ({
                  value,
                  label: t(`common:values.language.${value}`),
                }))}
                value={language}
                onChange={(chosen) => mail.choose({ isOn, language: chosen })}
              />
            </Labelled>
          )}
        </Card>
      )}
    </QueryView>
  );
}
