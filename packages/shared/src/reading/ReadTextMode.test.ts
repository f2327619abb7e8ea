import { testApp } from '../../../../dev/fakes/testApp';
import { linesOf, turned } from '../../../../dev/text/scriptedLines';
import { TUTORIALS } from '../modes/tutorials';
import { READ_TEXT_NOTICES as NOTICES } from './readTextView';

const FRENCH = 'Merci de fermer la porte en sortant';

/** `point` takes a text, lines, or the engine's answer to each request. */
async function start({ scripts = ['latin'], ...options } = {}) {
  const requests = [];
  let answer;
  const read = async (_, request) => {
    requests.push(request);
    return answer(request);
  };
  const app = await testApp({
    mode: 'readText',
    services: { textEngine: { scripts, read } },
    ...options,
  });
  return {
    ...app,
    requests,
    view: app.core.readText.view.get,
    tap: () => app.core.modes.press('readText'),
    point(view, durationMs = 4000, framesPerSecond = 15) {
      const lines = typeof view === 'string' ? linesOf(view) : view;
      answer = typeof view === 'function' ? view : () => lines.flat();
      return app.film(durationMs, undefined, framesPerSecond);
    },
    /** All that was said after the mode's name. */
    heard: () => app.spoken().slice(1),
  };
}

test('speaks and shows the original text, in its own language', async () => {
  const app = await start();
  await app.point(FRENCH, 2000);
  expect(app.outputs('speak').at(-1)).toMatchObject({
    text: FRENCH,
    language: 'fr',
  });
  expect(app.view()).toEqual({
    status: 'reading',
    text: FRENCH,
    language: 'fr',
  });
  await app.point([]);
  expect(app.view()).toEqual({
    status: 'looking',
    text: FRENCH,
    language: 'fr',
  });
});

test('says once that a voice is missing, and reads in the default one', async () => {
  const app = await start({ voices: ['en-GB'] });
  await app.point(
    [linesOf(FRENCH), linesOf('Sortie de secours', { y: 300 })],
    9000,
  );
  expect(app.heard()).toEqual([
    'No voice for French',
    FRENCH,
    'Sortie de secours',
  ]);
  expect(app.outputs('speak').at(-1).language).toBe('en-GB');
});

test.each(['__proto__', 'constructor', '<img src=x> costs $& or $1'])(
  '"%s" stays text',
  async text => {
    const app = await start();
    await app.point(`Say ${text} now`);
    expect(app.heard().at(-1)).toBe(`Say ${text} now`);
  },
);

test('text already read gives one soft tap, and no speech', async () => {
  const app = await start();
  await app.point('Fire exit');
  expect(app.outputs('tap')).toEqual([]);
  await app.point([]);
  await app.point('Fire exit', 10_000);
  expect(app.heard()).toEqual(['Fire exit']);
  expect(app.outputs('tap')).toMatchObject([{ strength: 'low' }]);
});

test('warns before a block that the frame may have cut', async () => {
  const app = await start();
  await app.point([linesOf('5 ml twice daily', { x: 1 })], 6000);
  expect(app.heard()).toEqual([NOTICES.cutOff, '5 ml twice daily']);
});

test('a pause loses nothing: it resumes at the broken sentence, out of view too', async () => {
  const first =
    'We are writing to tell you that your visit\nto the eye clinic has had to be moved.';
  const second = 'Please bring this letter and your glasses.';
  const app = await start();
  await app.point(
    [linesOf(`${first}\n${second}`), linesOf('Yours sincerely', { y: 300 })],
    7500,
  );
  app.tap();
  expect(app.outputs('cancelSpeech')).toHaveLength(1);
  await app.point('Seen while paused', 500);
  const requests = app.requests.length;
  await app.point('Seen while paused');
  expect(app.requests).toHaveLength(requests);
  expect(app.view().status).toBe('paused');
  app.tap();
  await app.point([], 8000);
  expect(app.heard()).toEqual([
    first.replace('\n', ' '),
    second,
    NOTICES.paused,
    NOTICES.resumed,
    second,
    'Yours sincerely',
  ]);
});

test('any number of quick taps loses nothing', async () => {
  const app = await start();
  await app.point(FRENCH, 1500);
  for (let taps = 0; taps < 10; taps++) {
    app.tap();
    await app.point([], taps * 100);
  }
  await app.point([], 6000);
  expect(app.log.at(-1)).toMatchObject({ kind: 'speak', text: FRENCH });
});

test('a tap that skips the tutorial does not pause', async () => {
  const app = await start({ firstUse: true });
  await app.point('Fire exit', 2000);
  app.tap();
  await app.point('Fire exit');
  expect(app.heard()).toEqual([TUTORIALS.readText[0], 'Fire exit']);
});

describe('Repeat', () => {
  const [ONE, FIVE] = ['Warfarin 1 mg', 'Warfarin 5 mg'];

  test('reads what is in view now, once, even straight after a swap', async () => {
    const app = await start();
    await app.point(ONE);
    await app.point(FIVE);
    app.core.readText.repeat();
    await app.point(ONE, 10_000);
    await app.point(FIVE);
    expect(app.heard()).toEqual([ONE, FIVE, ONE]);
  });

  test('never reads an earlier label when there is none in view', async () => {
    const app = await start();
    await app.point(ONE);
    app.core.readText.repeat();
    await app.point([]);
    expect(app.heard()).toEqual([ONE, NOTICES.nothingInView]);
  });

  test('ends a pause, and leaves what it broke off unread', async () => {
    const app = await start();
    await app.point(ONE, 1300);
    app.tap();
    app.core.readText.repeat();
    await app.point(FIVE);
    await app.point(ONE);
    expect(app.heard()).toEqual([ONE, NOTICES.paused, FIVE, ONE]);
  });
});

test('leaving the mode stops it, and clears the screen and the memory', async () => {
  const app = await start();
  await app.point('Fire exit');
  app.core.modes.setHomeShown(false);
  expect(app.view().text).toBeNull();
  await app.point('Fire exit');
  expect(app.clock.pendingTimers).toBe(0);
  app.core.modes.setHomeShown(true);
  await app.point('Fire exit');
  expect(app.heard()).toEqual(['Fire exit', 'Read Text', 'Fire exit']);
});

test.each([
  ['fails', () => Promise.reject(new Error('No recogniser'))],
  ['never answers', () => new Promise(() => undefined)],
])(
  'says once when the engine %s, and reads on when it recovers',
  async (_, answer) => {
    const app = await start();
    await app.point(answer, 44_000, 5);
    expect(app.view().status).toBe('failed');
    await app.point('Fire exit', 6000);
    expect(app.heard()).toEqual([NOTICES.failed, 'Fire exit']);
    expect(app.view().status).toBe('looking');
  },
);

test('text that could not be spoken is signalled, and not counted as read', async () => {
  const app = await start();
  const speak = jest
    .spyOn(app.services.speaker, 'speak')
    .mockRejectedValue(new Error('No engine'));
  await app.point('Fire exit');
  expect(app.outputs('cue')).toMatchObject([{ sound: 'fault' }]);
  speak.mockRestore();
  await app.point([]);
  await app.point('Fire exit');
  expect(app.heard()).toEqual(['Fire exit']);
});

test('a slow engine needs only two frames to agree', async () => {
  const app = await start();
  await app.point('Fire exit', 2000, 1);
  expect(app.heard()).toEqual(['Fire exit']);
});

describe('turns and scripts', () => {
  test.each([
    [1, 0.95],
    [2, 0.95],
    [3, 0.95],
    [2, 0.5],
  ])(
    'finds text that needs %i quarter turns, at confidence %f, and says none of the gibberish',
    async (needed, confidence) => {
      const app = await start();
      await app.point(
        ({ quarterTurns }) =>
          quarterTurns === needed
            ? linesOf('Take 6 tablets', { confidence })
            : linesOf('sja 9 ae', { confidence: 0.75 }),
        12_000,
      );
      expect(app.heard()).toEqual(['Take 6 tablets']);
    },
  );

  test('turns the frame upright for an engine that reads sideways by itself', async () => {
    const app = await start();
    await app.point(({ quarterTurns }) =>
      turned(linesOf('Fire exit', { x: 200, y: 300 }), 90 + 90 * quarterTurns),
    );
    expect(app.heard()).toEqual(['Fire exit']);
    expect(app.requests.at(-1).quarterTurns).toBe(3);
  });

  test('stays with the script that reads well, past one that is broken', async () => {
    const app = await start({
      scripts: ['latin', 'chinese', 'korean'],
      voices: ['en-GB', 'ko-KR'],
    });
    await app.point(({ script }) => {
      if (script === 'chinese') throw new Error('No such recogniser');
      return script === 'korean' ? linesOf('문을 닫아 주세요') : [];
    });
    expect(app.requests.slice(-10)).toEqual(
      Array(10).fill({ quarterTurns: 0, script: 'korean' }),
    );
    await app.point(({ script }) =>
      script === 'latin' ? linesOf('Fire exit') : [],
    );
    expect(app.heard()).toEqual(['문을 닫아 주세요', 'Fire exit']);
  });
});
