import { FRAME, linesOf } from '../../../../dev/text/scriptedLines';
import { layOut } from './layout/layOut';
import { Reader } from './Reader';

const FRAME_MS = 100;
const AT_LEFT = { x: 2 };
const AT_FOOT = { y: 600 };
const atRight = text => linesOf(text, { x: 478 - text.length * 5 });

/** `show` holds a view, and gives what would be spoken meanwhile. */
function start() {
  const reader = new Reader();
  let nowMs = 0;
  function show(view, frames = 6, { speaks = true } = {}) {
    const lines = typeof view === 'string' ? linesOf(view) : view.flat();
    const said = [];
    for (let frame = 0; frame < frames; frame++) {
      reader.see(layOut(lines, FRAME).blocks, (nowMs += FRAME_MS));
      while (speaks && reader.next(nowMs)) {
        said.push(reader.memory.current.unsaid.join(' '));
        reader.memory.recordSpoken(nowMs);
      }
    }
    return said;
  }
  return show;
}

describe.each([
  ['Platform 1', 'Platform 2'],
  ['Platform 12', 'Platform 1'],
  ['Warfarin 1 mg tablets', 'Warfarin 5 mg tablets'],
  ['Give 2.5 ml twice daily', 'Give 25 ml twice daily'],
  ['Northbound trains this way', 'Southbound trains this way'],
  [
    'This is suitable for people with nut allergies',
    'This is not suitable for people with nut allergies',
  ],
  [
    'Do not\ntake this medicine with milk\nor with any other drink',
    'take this medicine with milk\nor with any other drink',
  ],
  ['No exit', 'Exit'],
  ['NO\nEXIT', 'EXIT'],
  ['Fire exit', 'Exit'],
])('%j and %j are both read', (first, second) => {
  const both = [first, second].map(text => text.replaceAll('\n', ' '));

  test("when one takes the other's place", () => {
    const show = start();
    expect([first, second, first, second].flatMap(text => show(text))).toEqual(
      both,
    );
  });

  test('when one joins the other', () => {
    const show = start();
    expect([
      ...show(first),
      ...show([linesOf(first), linesOf(second, { y: 350 })]),
    ]).toEqual(both);
  });
});

test('misreadings, even two alike in a row, are not spoken', () => {
  const show = start();
  const frames = [
    'exlt',
    'exlt',
    'Exit',
    'Exit',
    'ex1t',
    'Exit',
    'Exil',
    'Exil',
    'Exit',
  ];
  expect(frames.flatMap(text => show(text, 1))).toEqual(['Exit']);
});

test('a cut block is held until it is whole, and its parts are then skipped', () => {
  const show = start();
  expect(show(atRight('Emerg'), 12)).toEqual([]);
  expect(show(atRight('Emergency ex'), 12)).toEqual([]);
  expect(show('Emergency exit only')).toEqual(['Emergency exit only']);
  expect(show(linesOf('cncy exit only', AT_LEFT), 30)).toEqual([]);
  expect(show(linesOf('nly', AT_LEFT), 30)).toEqual([]);
});

test('a cut block is spoken once it has not grown for 1.5 s', () => {
  const show = start();
  expect(show(atRight('Way out'), 15)).toEqual([]);
  expect(show(atRight('Way out'), 2)).toEqual(['Way out']);
  expect(show('Way out')).toEqual([]);
});

test.each([
  ['5 ml twice daily', 'Give 25 ml twice daily'],
  ['take this medicine with milk', 'Do not take this medicine with milk'],
])('after the cut "%s", the whole "%s" is read', (part, whole) => {
  const show = start();
  expect([...show(linesOf(part, AT_LEFT), 20), ...show(whole)]).toEqual([
    part,
    whole,
  ]);
});

test.each([
  ['Platform 1', atRight('Platform 2')],
  ['Vitamin C', atRight('Vitamin D')],
  ['Warfarin 1 mg tablets', linesOf('Warfarin 5 mg tablets', AT_LEFT)],
  [
    'This is not\nsuitable for children',
    linesOf('This is\nsuitable for children', AT_FOOT),
  ],
])(
  'a label at the edge that differs from "%s" is no part of it',
  (heard, lines) => {
    const show = start();
    show(heard);
    expect(show(lines, 25)).toHaveLength(1);
  },
);

test('down a long paragraph, the sentences already heard are left out', () => {
  const show = start();
  const opening =
    'We are writing to tell you that your visit\nto the eye clinic has had to be moved.';
  expect(show(linesOf(opening, AT_FOOT), 20)).toHaveLength(1);
  expect(show(`${opening}\nPlease bring this letter.`)).toEqual([
    'Please bring this letter.',
  ]);
});

test('blocks that join or part between frames are not read again', () => {
  const together = 'Opening hours\nMonday to Friday';
  const apart = [
    linesOf('Opening hours'),
    linesOf('Monday to Friday', { y: 240 }),
  ];
  for (const [before, after] of [
    [together, apart],
    [apart, together],
  ]) {
    const show = start();
    expect(show(before).join(' ')).toBe('Opening hours Monday to Friday');
    expect(show(after)).toEqual([]);
  }
});

test('a block waits for one above it that takes longer to agree on', () => {
  const show = start();
  const page = heading => [
    linesOf(heading),
    linesOf('Yours sincerely', { y: 300 }),
  ];
  const headings = [
    'Dcar Sam',
    'Dear Sarn',
    'Dear Sam',
    'Dear Sam',
    'Dear Sam',
  ];
  expect(headings.flatMap(heading => show(page(heading), 1))).toEqual([
    'Dear Sam',
    'Yours sincerely',
  ]);
});

test('a block that is still waiting is not queued again', () => {
  const show = start();
  for (const view of ['Way out', [], 'Way out'])
    show(view, 20, { speaks: false });
  expect(show([])).toEqual(['Way out']);
});

test('of 200 entries, the one seen longest ago is forgotten', () => {
  const show = start();
  for (let room = 1; room <= 200; room++) show(`Room ${room}`, 3);
  expect(show('Room 1')).toEqual([]);
  expect(show('Room 201')).toEqual(['Room 201']);
  expect([...show('Room 1'), ...show('Room 3')]).toEqual([]);
  expect(show('Room 2')).toEqual(['Room 2']);
});

test('a page with more blocks than the memory holds is read once', () => {
  const seats = Array.from({ length: 250 }, (_, index) =>
    linesOf(`Seat ${index}`, {
      x: 60 + Math.floor(index / 50) * 70,
      y: 50 + (index % 50) * 11,
      height: 4,
    }),
  );
  expect(start()(seats, 10)).toEqual(seats.map(([line]) => line.text));
});
