import { useTranslation } from 'react-i18next';

/** Sunday to Saturday, short enough for a seventh of a phone. Arabic has no short form in `Intl`. */
export const useWeekdayNames = () => useTranslation('schedule').t('words.weekdays').split(' ');
