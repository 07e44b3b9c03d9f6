/** Detects a day that is named in another language. The parser reads only English ones. */
import { normalizeSearchText } from '../text/strings';

/** The weekdays and "tomorrow", as `normalizeSearchText` writes them. */
const DAY_WORDS = {
  german: 'montag dienstag mittwoch donnerstag freitag samstag sonnabend sonntag morgen ubermorgen',
  french: 'lundi mardi mercredi jeudi vendredi samedi dimanche demain',
  spanish: 'lunes martes miercoles jueves viernes sabado domingo manana',
  portuguese: 'segunda terca quarta quinta sexta amanha',
  italian: 'lunedi martedi mercoledi giovedi venerdi sabato domenica domani',
  dutch: 'maandag dinsdag woensdag donderdag vrijdag zaterdag zondag',
  nordic: 'mandag tisdag tirsdag onsdag torsdag fredag lordag sondag imorgon',
  polish: 'poniedzialek wtorek sroda srode czwartek piatek sobota sobote niedziela niedziele jutro',
  turkish: 'pazartesi sali carsamba persembe cuma cumartesi pazar yarin',
};
/** The first letters of the months in the languages above, except Polish and Turkish. */
const MONTH_PREFIXES =
  'jan ene gen feb fev mar maa apr abr avr mai maj may mag mei jun jui giu jul lug aug ago aou sep set oct okt ott out nov dec dez dic';

const DAY_WORD_PATTERN = new RegExp(
  `\\b(?:${Object.values(DAY_WORDS).join(' ').replaceAll(' ', '|')})\\b`,
);
const DATE_PATTERN = new RegExp(`\\b\\d\\d? (?:de )?(?:${MONTH_PREFIXES.replaceAll(' ', '|')})`);
const NON_LATIN_LETTER_PATTERN = /[\u0370-\u1dff\u3040-\ud7ff]/;

/** Any word in another script may be a day. */
export function mayNameForeignDay(text: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return [DAY_WORD_PATTERN, DATE_PATTERN, NON_LATIN_LETTER_PATTERN].some((pattern) =>
    pattern.test(normalizedText),
  );
}
