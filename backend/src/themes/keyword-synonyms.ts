import type { ThemeColor, ThemeStyle } from '@keyloom/contracts/market';
import type { DesignKind } from '@keyloom/contracts/theme';
import { foldForSearch } from '@keyloom/engine/text';

/** The English words under which every theme is indexed. */
type Keyword = ThemeColor | ThemeStyle | DesignKind;

/**
 * Model-written words in the six interface languages, including the interface's own labels. A word that is
 * listed under two keywords requires both: "black" is neutral and dark.
 */
const SYNONYMS: Record<Keyword, string> = {
  red: 'rojo roja rouge красный أحمر حمراء سور سره',
  orange: 'naranja оранжевый برتقالي نارنجي',
  yellow: 'amarillo amarilla jaune жёлтый أصفر صفراء ژېړ ژیړ',
  green: 'verde vert verte зелёный أخضر خضراء شین شنه زرغون',
  teal: 'turquoise turquesa бирюзовый فيروزي',
  blue: 'azul azules celeste bleu bleue синий голубой أزرق زرقاء سماوي آبي اسماني',
  purple: 'violet morado morada violeta violette фиолетовый сиреневый أرجواني بنفسجي ارغواني بنفش',
  pink: 'rosa rosado rose розовый وردي زهري ګلابي',
  neutral: `grey gray gris серый رمادي خړ black negro negra noir noire чёрный أسود سوداء تور
    white blanco blanca blanc blanche белый أبيض بيضاء سپین`,
  dark: `oscuro oscura sombre foncé тёмный тёмно داكن غامق تیاره
    black negro negra noir noire чёрный أسود سوداء تور`,
  pastel: `claro clara clair claire пастель пастельный светлый باستيل فاتح پیکه
    white blanco blanca blanc blanche белый أبيض بيضاء سپین`,
  gradient: 'degradado dégradé градиент تدرّج ګډ',
  pattern: 'estampado patrón motif узор نقش',
  scene: 'landscape paisaje paysage пейзаж منظر منظره',
  solid: 'plain liso uni однотонный سادة یو رنګه',
  photo: 'picture foto фото фотография صورة عکس',
  linear: '',
  halo: 'ореол هالة هاله',
  mesh: 'haze bruma brume дымка ضباب لړه',
  aurora: 'aurore сияние شفق',
  bokeh: 'bubbles burbujas bulles пузыри فقاعات پوکڼۍ',
  ribbons: 'silk seda soie шёлк حرير ورېښم',
  stripes: 'rayas rayures полоски полосы خطوط کرښې',
  dots: 'lunares puntos pois горошек точки نقاط ټکي',
  gingham: 'vichy cuadros carreaux клетка مربعات چارخانه',
  scallops: 'shells escamas coquilles ракушки أصداف سیپۍ',
  honeycomb: 'hive panal ruche соты خلية ګبین',
  terrazzo: 'terrazo терраццо تيرازو موزاییک',
  contours: 'relieve relief рельеф تضاريس لوړې ژورې',
  facets: 'prism prisma prisme призма بلّور منشور',
  hearts: 'corazón corazones cœurs сердце сердца сердечки قلب قلوب زړه زړونه',
  blossoms: 'flowers flor flores fleurs цветок цветы زهور ورود ګل ګلان',
  arches: 'arcos арки أقواس طاقونه',
  mountains: 'peaks cumbres montañas sommets montagnes гора горы قمم جبل جبال څوکې غر غرونه',
  dunes: 'dunas desierto désert дюны пустыня كثبان صحراء شګې دښته',
  ocean: 'sea océano mar mer океан море محيط بحر سمندر',
  forest: 'bosque forêt лес غابة ځنګل',
  skyline: 'city ciudad ville город مدينة ښار',
  galaxy: 'space galaxia espacio galaxie espace галактика космос مجرّة فضاء کهکشان',
  synthwave: 'arcade аркада أركيد ارکېډ',
  clouds: 'nubes nuages облако облака غيوم سحاب ورېځې',
};

/** Words for theme, keyboard and colour, as in "dark theme". */
const GENERIC_WORDS = `theme keyboard colour color tema teclado clavier couleur тема темы клавиатура цвет
  مظهر ثيم كيبورد لون بڼه کیبورډ رنګ`;

/** The Arabic article, a plural `s`, and the endings of Russian adjectives, in which й is folded to и. */
const INFLECTION_PATTERN = /^ال|(s|[ыио]и|[ая]я|[оеыи]е)$/g;
/** A shorter word must match a synonym whole. */
const PREFIX_MIN_LENGTH = 4;

function getStem(foldedWord: string): string {
  return foldedWord.replace(INFLECTION_PATTERN, '');
}

function splitWords(words: string): string[] {
  return foldForSearch(words).match(/\S+/g) ?? [];
}

const GENERIC_STEMS = splitWords(GENERIC_WORDS).map(getStem);
const ENTRIES = Object.entries(SYNONYMS).flatMap(([keyword, words]) =>
  splitWords(words).map((word) => ({ keyword, word, stem: getStem(word) })),
);

export function isGenericWord(foldedWord: string): boolean {
  return GENERIC_STEMS.includes(getStem(foldedWord));
}

/** Returns the keywords that a folded word of a query means. The word may be unfinished. */
export function findKeywords(foldedWord: string): string[] {
  const stem = getStem(foldedWord);
  const match =
    ENTRIES.find((entry) => entry.stem === stem) ??
    ENTRIES.find(({ word }) => foldedWord.length >= PREFIX_MIN_LENGTH && word.startsWith(foldedWord));
  return ENTRIES.filter((entry) => entry.stem === match?.stem).map(({ keyword }) => keyword);
}
