// The words on which two otherwise equal labels can mean different things:
// numbers, units, negations and single letters.
import { DIGIT, SYMBOL } from './characters';

const listOf = (words: string) => new Set(words.trim().split(/\s+/));

// A line for each of en, fr, de, es, it, pt, nl, pl, sv, tr, ru and uk, el, ar,
// hi, and zh, ja and ko.
const NEGATIONS = listOf(`
  no not never none nor neither cannot dont non without except unless avoid free only prohibited forbidden
  ne pas jamais aucun aucune ni sans sauf interdit interdite défense
  nicht kein keine keinen keinem keiner nie niemals ohne außer verboten
  nunca ningún ninguna sin excepto prohibido prohibida
  mai nessun nessuna senza eccetto vietato divieto
  não nao nem nenhum nenhuma sem exceto proibido proibida
  niet geen nooit zonder behalve verboden
  nigdy bez brak zakaz oprócz
  inte ej ingen inget inga aldrig utan förbjudet förbjuden
  değil değildir yok yoktur asla hariç yasak yasaktır
  не нет ни ні без нельзя немає никогда ніколи кроме крім запрещено заборонено
  δεν μη μην όχι χωρίς
  لا ليس غير بدون عدم لم لن ممنوع
  न नहीं मत बिना मना
  不 无 無 没 沒 未 非 勿 禁 别 ない ません ず 안 못 마세요 마십시오
`);

const NEGATIVE_FORM = new RegExp(
  [
    "n't$|^n'",
    // German and Dutch "-free"; Turkish "do not", "does not" and "without".
    '(frei|vrij|m[ae]y[ıi]n([ıi]z)?|m[ae]z|m[ae]m[ae]l[ıi](d[ıi]r)?|s[ıiuü]z)$',
    '않|없|금지|불가|ไม่|ห้าม',
  ].join('|'),
);

const NEGATIVE_PREFIX = /^(un|in|im|il|ir|non|dis|des|dé|a|on|o|nie|не)$/;

const NUMBER_WORDS = listOf(`
  zero one two three four five six seven eight nine ten eleven twelve fifteen twenty thirty hundred half quarter once twice
  un une deux trois quatre cinq huit dix demi
  ein eine zwei drei vier fünf sechs acht zehn halbe einmal zweimal dreimal
  uno una dos tres cuatro cinco seis ocho diez medio
  due tre quattro cinque sei otto dieci mezza
  um uma dois duas três quatro oito dez meio
  één twee drie vijf zes tien eenmaal tweemaal
  jeden jedna jedną dwa dwie trzy cztery pięć pół
  ett två fyra fem halv
  bir iki üç dört beş yarım
  один одна одну два две дві три четыре чотири пять
  واحد واحدة مرتين ثلاث نصف
  एक दो तीन चार आधा
  一 二 两 兩 三 四 五 六 七 八 九 十 百 千 半 한 두 세
`);

const UNITS = listOf(`
  mg mcg µg μg ug ng kg ml cl dl iu mmol oz lb mm cm km
  gram grams milligram milligrams microgram micrograms unit units
  am pm minute minutes hour hours day days week weeks month months
  hourly daily nightly weekly monthly morning evening night before after
`);

const HAS_DIGIT = new RegExp(`[${DIGIT}]`);
const LETTER_OR_SYMBOL = new RegExp(`^[a-z${SYMBOL}]$`);

/** A number or a negation, which also governs the words on either side. */
export function isGoverning(word: string): boolean {
  return (
    NEGATIONS.has(word) ||
    NUMBER_WORDS.has(word) ||
    HAS_DIGIT.test(word) ||
    NEGATIVE_FORM.test(word)
  );
}

export function isCritical(word: string): boolean {
  return UNITS.has(word) || LETTER_OR_SYMBOL.test(word) || isGoverning(word);
}

/** Such as "suitable" and "unsuitable". */
export function areOpposites(a: string, b: string): boolean {
  if (a.length < b.length) return areOpposites(b, a);
  return a.endsWith(b) && NEGATIVE_PREFIX.test(a.slice(0, -b.length));
}
