const ENGLISH_TEXTS = {
  language: 'en',
  direction: 'ltr',
  /** Precedes the creator's name. */
  byline: 'A keyboard theme by',
  anonymousByline: 'A keyboard theme shared with you',
  preview: 'A keyboard in this theme',
  open: 'Open in Keyloom',
  hint: 'Open this link on a phone with Keyloom to try, install or report the theme.',
  missingTitle: 'This theme is no longer available',
  missingMessage: 'It was withdrawn, or its link is off or incomplete. Ask the sender for a new link.',
};

export type SharePageTexts = typeof ENGLISH_TEXTS;

const TEXTS: readonly SharePageTexts[] = [
  ENGLISH_TEXTS,
  {
    language: 'ar',
    direction: 'rtl',
    byline: 'مظهر لوحة مفاتيح من تصميم',
    anonymousByline: 'مظهر لوحة مفاتيح تمت مشاركته معك',
    preview: 'لوحة مفاتيح بهذا المظهر',
    open: 'فتح في Keyloom',
    hint: 'افتح هذا الرابط على هاتف فيه Keyloom لتجربة المظهر أو تثبيته أو الإبلاغ عنه.',
    missingTitle: 'لم يعد هذا المظهر متاحًا',
    missingMessage: 'تم سحبه، أو أن رابطه متوقف أو ناقص. اطلب من المرسل رابطًا جديدًا.',
  },
  {
    language: 'es',
    direction: 'ltr',
    byline: 'Un tema de teclado de',
    anonymousByline: 'Un tema de teclado compartido contigo',
    preview: 'Un teclado con este tema',
    open: 'Abrir en Keyloom',
    hint: 'Abre este enlace en un teléfono con Keyloom para probar, instalar o denunciar el tema.',
    missingTitle: 'Este tema ya no está disponible',
    missingMessage: 'Se retiró, o su enlace está desactivado o incompleto. Pide un enlace nuevo.',
  },
  {
    language: 'fr',
    direction: 'ltr',
    byline: 'Un thème de clavier créé par',
    anonymousByline: 'Un thème de clavier partagé avec vous',
    preview: 'Un clavier avec ce thème',
    open: 'Ouvrir dans Keyloom',
    hint: 'Ouvrez ce lien sur un téléphone équipé de Keyloom pour essayer, installer ou signaler le thème.',
    missingTitle: 'Ce thème n’est plus disponible',
    missingMessage: 'Il a été retiré, ou son lien est désactivé ou incomplet. Demandez un nouveau lien.',
  },
  {
    language: 'ru',
    direction: 'ltr',
    byline: 'Тема клавиатуры, автор:',
    anonymousByline: 'С вами поделились темой клавиатуры',
    preview: 'Клавиатура с этой темой',
    open: 'Открыть в Keyloom',
    hint: 'Откройте ссылку на телефоне с Keyloom, чтобы попробовать тему, установить её или пожаловаться.',
    missingTitle: 'Тема больше недоступна',
    missingMessage: 'Её отозвали, либо ссылка отключена или неполная. Попросите новую ссылку.',
  },
  {
    language: 'ps',
    direction: 'rtl',
    byline: 'د کیبورډ بڼه، جوړوونکی:',
    anonymousByline: 'د کیبورډ یوه بڼه درسره شریکه شوې',
    preview: 'په دې بڼه کیبورډ',
    open: 'په Keyloom کې پرانیستل',
    hint: 'د بڼې د ازمویلو، نصبولو یا راپور لپاره دا لینک په هغه تلیفون کې پرانیزئ چې Keyloom لري.',
    missingTitle: 'دا بڼه نوره نشته',
    missingMessage: 'بېرته اخیستل شوې، یا یې لینک غیرفعال یا نیمګړی دی. نوی لینک وغواړئ.',
  },
];

/** Browsers list the languages of an `Accept-Language` header in order of preference. */
export function getSharePageTexts(acceptLanguage = ''): SharePageTexts {
  const matches = acceptLanguage.split(',').flatMap((entry) => {
    const [preferredLanguage] = entry.trim().toLowerCase().split(/[-;]/);
    return TEXTS.filter(({ language }) => language === preferredLanguage);
  });
  return matches[0] ?? ENGLISH_TEXTS;
}
