import fc from 'fast-check';

import { detectorOutputs } from '../../../../../dev/fakes/sceneOutputs';
import { readSightings } from './detect';
import { fittedSize, letterbox } from './letterbox';

const PORTRAIT = { width: 384, height: 512 };
const LANDSCAPE = { width: 512, height: 384 };
const span = (left, right) => ({ left, top: 0.25, right, bottom: 0.75 });
const sureOf = (things, size = PORTRAIT) =>
  readSightings(detectorOutputs(size, things), size)
    .filter(sighting => sighting.sure)
    .map(({ label, box }) => ({ label, box }));

test('doubtful and tiny objects are not sure', () => {
  const chair = { label: 'chair', box: span(0, 0.25) };
  const doubtful = { label: 'dog', box: span(0.5, 0.75), score: 0.8 };
  const tiny = { label: 'cup', box: span(0.9, 0.905) };
  expect(sureOf([chair, doubtful, tiny])).toEqual([chair]);
});

test('two boxes on one object count once', () => {
  const sofa = { label: 'couch', box: span(0, 0.75) };
  const again = { ...sofa, box: span(0.05, 0.7), score: 0.97 };
  expect(sureOf([again, sofa])).toEqual([sofa]);
});

test.each([PORTRAIT, LANDSCAPE])('doors at both edges of %j stay two', size => {
  const doors = [span(0, 0.25), span(0.75, 1)].map(box => ({
    label: 'door',
    box,
  }));
  expect(sureOf(doors, size)).toEqual(doors);
});

test("a double door's two leaves are one door", () => {
  const leaves = [span(0, 0.25), span(0.33, 0.75)].map(box => ({
    label: 'door',
    box,
  }));
  expect(sureOf(leaves)).toEqual([{ label: 'door', box: span(0, 0.75) }]);
});

test('a table is found by either part of the detector, and only once', () => {
  const table = { label: 'dining table', box: span(0.25, 0.75) };
  const region = { ...table, asFixture: true };
  expect(sureOf([region])).toEqual([table]);
  expect(sureOf([region, table])).toEqual([table]);
});

test('someone on a screen is left out, and someone in front of it is not', () => {
  const screen = { label: 'tv', box: span(0, 1) };
  const shown = { label: 'person', box: span(0, 0.25) };
  const standing = { label: 'person', box: { ...span(0.5, 0.75), bottom: 1 } };
  expect(sureOf([screen, shown, standing])).toEqual([screen, standing]);
});

test('a faint or one-cell region is no fixture', () => {
  const faint = { label: 'stairs', box: span(0, 1), score: 0.45 };
  const speck = {
    label: 'door',
    box: { left: 0, top: 0, right: 0.07, bottom: 0.07 },
  };
  expect(sureOf([faint, speck])).toEqual([]);
});

test('a frame of any shape lands at the top left, with only its own cells opaque', () => {
  const edge = fc.integer({ min: 1, max: 8000 });
  const place = fc.nat(15).map(cell => cell * 32);
  const frame = fc.record({ width: edge, height: edge });
  const property = fc.property(frame, place, place, (size, x, y) => {
    const { width, height } = fittedSize(size);
    expect(Math.max(width, height)).toBe(512);
    const inside = x < width && y < height;
    const rgba = new Uint8Array(width * height * 4);
    if (inside) rgba.set([1, 2, 3], (y * width + x) * 4);
    const at = (y * 512 + x) * 4;
    const pixel = letterbox({ width, height, rgba }).subarray(at, at + 4);
    expect([...pixel]).toEqual(inside ? [1, 2, 3, 255] : [0, 0, 0, 0]);
  });
  fc.assert(property, { seed: 5 });
});
