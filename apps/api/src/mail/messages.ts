import { shortCodeDigits, type Language } from '@ttpm/domain/accounts/schemas';
import { isolateIn } from '@ttpm/domain/direction';
import type { Mail } from './mailer';

// A subject never holds a user's text: it would let a stranger write to anyone in the server's name.

/** Groups of four. The mark keeps them in order inside Arabic text, and the server ignores it. */
const grouped = (code: string, mark = '') => mark + code.replace(/\d{4}(?=\d)/g, '$& ');

export function codeMail(to: string, language: Language, code: string): Mail {
  const isShort = code.length === shortCodeDigits;
  const wording = {
    en: {
      subject: 'Your sign-in code',
      text: isShort
        ? `Your sign-in code is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this message.`
        : `Your sign-in code is ${grouped(code)}\n\nIt is long because of many recent tries to sign in with this address. Copy and paste it. It works once, for 24 hours. If you did not ask for it, ignore this message.`,
    },
    ar: {
      subject: 'رمز تسجيل الدخول',
      text: isShort
        ? `رمز تسجيل الدخول الخاص بك هو ${code}\n\nيعمل مرة واحدة خلال 10 دقائق. إن لم تطلبه فتجاهل هذه الرسالة.`
        : `رمز تسجيل الدخول الخاص بك هو:\n${grouped(code, '\u200e')}\n\nالرمز طويل لكثرة محاولات الدخول بهذا البريد مؤخراً. انسخه والصقه. يعمل مرة واحدة خلال 24 ساعة. إن لم تطلبه فتجاهل هذه الرسالة.`,
    },
  };
  const terminalLine = `Sign-in code for ${to}: ${code}`;
  return { kind: 'code', to, ...wording[language], terminalLine };
}

export function inviteMail(to: string, language: Language, orgName: string, link: string): Mail {
  // On one line and in quotes, a name can't pass for the server's own words.
  const name = isolateIn(language, orgName.replace(/[\s\p{Cc}]+/gu, ' '));
  const wording = {
    en: {
      subject: 'You are invited to a workspace',
      text: `You are invited to the workspace of “${name}”.\n\nSign in with this address and tap Accept:\n${link}`,
    },
    ar: {
      subject: 'دعوة للانضمام إلى مساحة عمل',
      text: `وصلتك دعوة إلى مساحة عمل «${name}».\n\nسجّل الدخول بهذا البريد ثم اضغط «قبول»:\n${link}`,
    },
  };
  return { kind: 'invite', to, ...wording[language], terminalLine: `Invite for ${to}: ${link}` };
}
