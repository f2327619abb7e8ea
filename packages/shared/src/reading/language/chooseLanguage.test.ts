import fc from 'fast-check';

import { languageName } from '../../speech/languages';
import { chooseLanguage } from './chooseLanguage';

test.each([
  ['en-GB', 'Please keep this door closed at all times during the night'],
  ['fr', 'Merci de fermer la porte en sortant de la salle'],
  ['de', 'Bitte halten Sie diese Tür während der Nacht geschlossen'],
  ['es', 'Por favor mantenga esta puerta cerrada durante la noche'],
  ['it', 'Si prega di tenere questa porta chiusa durante la notte'],
  ['pt', 'Por favor mantenha esta porta fechada durante a noite'],
  ['nl', 'Houd deze deur gedurende de hele nacht gesloten'],
  ['pl', 'Prosimy o zamykanie tych drzwi przez całą noc'],
  ['sv', 'Var vänlig och håll dörren stängd under hela natten'],
  ['tr', 'Lütfen bu kapıyı gece boyunca kapalı tutunuz'],
  ['ru', 'Пожалуйста, держите эту дверь закрытой всю ночь'],
  ['uk', 'Будь ласка, тримайте ці двері зачиненими всю ніч'],
  ['el', 'Έξοδος κινδύνου'],
  ['ar', 'ممنوع التدخين'],
  ['hi', 'धूम्रपान निषेध'],
  ['th', 'ห้ามสูบบุหรี่'],
  ['zh', '请随手关门'],
  ['ja', 'ドアを閉めてください'],
  ['ko', '비상구 EXIT'],
  ['fr', 'Confiture de fraises'],
  ['fr', 'SORTIE'],
  ['de', '2 Tabletten täglich'],
])('chooses %s for "%s"', (language, text) => {
  expect(chooseLanguage(text, 'en-GB')).toBe(language);
});

test.each([
  'No smoking',
  'No exit',
  'Warfarin 5 mg tablets',
  'Tomato soup 4.50',
  'Taxi',
  '12:45',
  '',
])('"%s" stays in the voice of an English phone', text =>
  expect(chooseLanguage(text, 'en-GB')).toBe('en-GB'),
);

test("an unsure block takes its neighbours' language, or else the phone's", () => {
  const french = 'Merci de fermer la porte en sortant de la salle';
  expect(chooseLanguage('Danger', 'en-GB', french)).toBe('fr');
  expect(chooseLanguage('Danger', 'en-GB')).toBe('en-GB');
  expect(chooseLanguage('Danger', 'fr-CA')).toBe('fr-CA');
  expect(chooseLanguage('出口', 'en-GB', 'こちらです')).toBe('ja');
  expect(chooseLanguage('Please close the door', 'en-GB', french)).toBe(
    'en-GB',
  );
});

test("a phone's own language is known even if it is not one of ours", () => {
  expect(
    chooseLanguage(
      'Hold venligst denne dør lukket hele natten, også når I går ud',
      'da-DK',
    ),
  ).toBe('da-DK');
});

test('Latin letters are not given to a Russian voice', () => {
  expect(chooseLanguage('Zzyzx', 'ru-RU')).not.toBe('ru-RU');
});

test('any text gets a language that can be named aloud', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(languageName(chooseLanguage(text, 'en-GB'))).toMatch(/^[A-Z]/);
    }),
    { seed: 1, numRuns: 300 },
  );
});
