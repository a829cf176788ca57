import { useTranslation } from 'react-i18next';
import { usePeople } from './usePeople';

/** The Directory tile's figure. */
export function useHeadcount() {
  const { t } = useTranslation('people');
  const people = usePeople().data;
  const count = (wanted: string) => people?.filter(({ status }) => status === wanted).length;
  const invited = count('invited');
  return {
    figure: count('active'),
    caption: invited ? t('invitedCount', { number: invited }) : undefined,
  };
}
