import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceTimeZone = () => getCalendars()[0]?.timeZone ?? 'Asia/Baghdad';

export const deviceLanguage = () => (getLocales()[0]?.languageCode === 'ar' ? 'ar' : 'en');

export const deviceName = () => Constants.deviceName?.slice(0, 100) || undefined;
