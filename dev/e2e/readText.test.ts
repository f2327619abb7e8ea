import { SIGN_TEXT } from '../walk/layout';
import { openHost } from './harness';

// Every frame goes through the real recogniser.
const LIMIT_MS = 600_000;

test(
  'acceptance check 9: a sign that is panned across twice is spoken once',
  async () => {
    const host = await openHost({ mode: 'readText', spot: 'sign' });
    await host.move({ turnDeg: -30 }, 0);
    await host.move({ turnDeg: 20 }, 400);
    await host.move({ turnDeg: 20 }, 1200);
    await host.move({ turnDeg: 40 }, 800);
    await host.advance(800);
    expect(await host.spoken()).toEqual(['Read Text', SIGN_TEXT.english]);

    await host.move({ turnDeg: -40 }, 800);
    await host.move({ turnDeg: -20 }, 1200);
    await host.move({ turnDeg: -20 }, 400);
    expect(await host.spoken()).toEqual(['Read Text', SIGN_TEXT.english]);
    // The soft tap shows that the sign was recognised the second time too.
    expect(await host.outputs('tap')).toMatchObject([{ strength: 'low' }]);
  },
  LIMIT_MS,
);

test(
  'acceptance check 10: a French label is read with a French voice',
  async () => {
    const host = await openHost({ mode: 'readText', spot: 'frenchSign' });
    await host.advance(1100);
    expect((await host.outputs('speak')).slice(1)).toMatchObject([
      { text: SIGN_TEXT.french, language: 'fr' },
    ]);
    const shown = await host.phone.innerText();
    expect(shown).toContain(SIGN_TEXT.french);
    expect(shown).toContain('French');
  },
  LIMIT_MS,
);
