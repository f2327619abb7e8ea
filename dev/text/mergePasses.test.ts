import { mergePasses } from './mergePasses';

const word = (text, x0, confidence = 100) => ({
  text,
  confidence,
  bbox: { x0, x1: x0 + 10 * text.length, y0: 100, y1: 120 },
});
const pass = (...words) => ({ width: 1000, height: 1000, lines: [words] });

test('each word comes once, from whichever pass read it, and columns part', () => {
  const lines = mergePasses([
    pass(word('Fire', 100), word('exit', 150), word('Pusb', 500, 40)),
    pass(word('Fire', 101), word('Push', 500)),
  ]);
  expect(lines.map(line => line.text)).toEqual(['Fire exit', 'Push']);
});

test('a line still reaches the edge when its clipped word is dropped', () => {
  const [line] = mergePasses([pass(word('ncy', 0, 30), word('exit', 40))]);
  expect(line).toMatchObject({ text: 'exit', confidence: 1 });
  expect(line.corners[0]).toEqual({ x: 0, y: 0.1 });
});
