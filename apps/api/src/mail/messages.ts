import type { Language } from '@ttpm/domain/accounts/schemas';
import type { Mail } from './mailer';

export function codeMail(to: string, language: Language, code: string): Mail {
  const wording = {
    en: {
      subject: 'Your sign-in code',
      text: `Your sign-in code is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this message.`,
    },
    ar: {
      subject: 'رمز تسجيل الدخول',
      text: `رمز تسجيل الدخول الخاص بك هو ${code}\n\nيعمل مرة واحدة خلال 10 دقائق. إن لم تطلبه فتجاهل هذه الرسالة.`,
    },
  };
  return { to, ...wording[language], terminalLine: `Sign-in code for ${to}: ${code}` };
}

export function inviteMail(to: string, language: Language, orgName: string, link: string): Mail {
  const wording = {
    en: {
      subject: `You are invited to ${orgName}`,
      text: `${orgName} has invited you to its workspace.\n\nSign in with this address and tap Accept:\n${link}`,
    },
    ar: {
      subject: `دعوة للانضمام إلى ${orgName}`,
      text: `دعتك ${orgName} إلى مساحة عملها.\n\nسجّل الدخول بهذا البريد ثم اضغط «قبول»:\n${link}`,
    },
  };
  return { to, ...wording[language], terminalLine: `Invite for ${to}: ${link}` };
}
