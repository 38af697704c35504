import { SIGN_IN_CODE_LIFETIME_MINUTES as MINUTES } from '@keyloom/contracts/account';

import { composeMail } from '../mail/compose-mail';
import type { MailMessage } from '../mail/mailer';

/** One entry for each of the app's interface languages, English first. */
const TEXTS = [
  {
    language: 'en',
    subject: '{code} is your Keyloom code',
    introduction: 'Enter this code in Keyloom to sign in.',
    footnote: `It works once, for ${MINUTES} minutes. If you didn't ask for it, you can ignore this email.`,
  },
  {
    language: 'ar',
    subject: 'رمزك في Keyloom هو {code}',
    introduction: 'أدخل هذا الرمز في Keyloom لتسجيل الدخول.',
    footnote: `يصلح مرة واحدة لمدة ${MINUTES} دقائق. إن لم تطلبه فيمكنك تجاهل هذه الرسالة.`,
  },
  {
    language: 'es',
    subject: '{code} es tu código de Keyloom',
    introduction: 'Escribe este código en Keyloom para iniciar sesión.',
    footnote: `Sirve una vez y caduca en ${MINUTES} minutos. Si no lo pediste, puedes ignorar este correo.`,
  },
  {
    language: 'fr',
    subject: '{code} est votre code Keyloom',
    introduction: 'Saisissez ce code dans Keyloom pour vous connecter.',
    footnote: `Il est valable une fois, pendant ${MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
  },
  {
    language: 'ru',
    subject: '{code} — ваш код Keyloom',
    introduction: 'Введите этот код в Keyloom, чтобы войти.',
    footnote: `Код одноразовый и действует ${MINUTES} минут. Если вы его не запрашивали, просто удалите это письмо.`,
  },
  {
    language: 'ps',
    subject: 'ستاسو د Keyloom کوډ {code} دی',
    introduction: 'د ننوتلو لپاره دا کوډ په Keyloom کې ولیکئ.',
    footnote: `یو ځل او تر ${MINUTES} دقیقو کار کوي. که مو نه وي غوښتی، دا برېښنالیک له پامه وغورځوئ.`,
  },
];

export function composeSignInMail(email: string, code: string, language: string | undefined): MailMessage {
  const { subject, introduction, footnote } = TEXTS.find((texts) => texts.language === language) ?? TEXTS[0];
  return composeMail({
    to: email,
    subject: subject.replace('{code}', code),
    introduction,
    highlight: code,
    highlightKind: 'code',
    footnote,
  });
}
