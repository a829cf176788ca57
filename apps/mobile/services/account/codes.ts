import { api } from '@/services/api/api';
import { currentLanguage } from '@/services/language/i18n';
import { beginSession, signInOptions } from './session';

export const requestCode = (email: string) =>
  api.callPublic('POST /auth/otp/request', { email, language: currentLanguage() });

export async function signInWithCode(email: string, code: string): Promise<void> {
  const body = { email, code, ...signInOptions() };
  await beginSession(await api.callPublic('POST /auth/otp/verify', body));
}
