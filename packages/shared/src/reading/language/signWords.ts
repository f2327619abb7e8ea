// The commonest words on signs. They are too short for statistics, by which
// "No exit" is Portuguese and "Danger" can only be French.

const WORDS = {
  en: 'caution closed danger do emergency enter entrance entry exit hotel information keep ladies no not only open out parking police private pull push restaurant sale smoking stop toilets warning',
  fr: 'accès attention danger de défense eau entrée fermé fumer information interdit interdite non ouvert parking police potable poussez privé restaurant secours sortie stop tirez toilettes',
  de: 'achtung apotheke ausgang drücken eingang gefahr geöffnet geschlossen gleis hotel information kein notausgang rauchen restaurant toiletten verboten vorsicht ziehen zutritt',
  es: 'abierto andén aseos cerrado cuidado de emergencia empujar empuje entrada fumar hotel no pasar peligro prohibido salida tirar tire',
  it: 'aperto attenzione binario chiuso di entrata fumare hotel ingresso pericolo spingere tirare uscita vietato',
  pt: 'aberto cuidado de empurre entrada fechado fumar hotel não perigo proibido puxe saída',
  nl: 'duwen geen gesloten gevaar hotel ingang nooduitgang open roken te toegang toiletten trekken uitgang verboden',
  pl: 'ciągnąć otwarte palenia pchać peron uwaga wejście wstępu wyjście zakaz zamknięte',
  sv: 'förbjuden ingång nödutgång rökning spår stängt tryck utgång varning öppet',
  tr: 'açık dikkat giriş itiniz içilmez kapalı sigara tehlike çekiniz çıkış',
  ru: 'вход выход закрыто курить нет не опасно осторожно открыто',
  uk: 'вихід вхід відчинено зачинено не небезпечно обережно палити',
  zh: '入口 出口 安全出口 洗手间 禁止吸烟',
  ja: '入口 出口 立入禁止 禁煙 非常口',
};

/** The languages whose signs have every one of the words. */
export function signLanguages(words: string[]): string[] {
  return Object.entries(WORDS)
    .filter(([, known]) =>
      words.every(word => ` ${known} `.includes(` ${word.toLowerCase()} `)),
    )
    .map(([language]) => language);
}
