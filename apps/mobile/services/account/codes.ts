import type { Tokens } from '@ttpm/domain/accounts/schemas';
import { api } from '@/services/api/api';
import { currentLanguage } from '@/services/language/i18n';
import { beginSession, signInOptions } from './session';

export const requestCode = (email: string) =>
  api.callPublic({
    method: 'POST',
    path: '/auth/otp/request',
    body: { email, language: currentLanguage() },
  });

export async function signInWithCode(email: string, code: string): Promise<void> {
  const body = { email, code, ...signInOptions() };
  await beginSession(
    await api.callPublic<Tokens>({ method: 'POST', path: '/auth/otp/verify', body }),
  );
}
