// Runs the detector on one picture.
import type { LazyModel } from '../../modes/LazyModel';
import type { Picture, Size } from '../../services';
import type { Sighting } from '../description';
import { TIMING } from '../tuning';
import { findFixtures } from './fixtures';
import { letterbox } from './letterbox';
import { findObjects } from './objects';

export function readSightings(
  [objects, fixtures]: Float32Array[],
  fitted: Size,
): Sighting[] {
  // A broken runtime must not sound like a view with nothing known in it.
  if (objects.includes(NaN) || fixtures.includes(NaN)) {
    throw new Error('The detector gave no numbers');
  }
  const boxed = findObjects(objects);
  // Both know tables. Boxes count them better; regions find the bare ones.
  const regions = findFixtures(fixtures, fitted).filter(
    region => !boxed.some(({ label, sure }) => sure && label === region.label),
  );
  const isRegion = ({ label }: Sighting) =>
    regions.some(region => region.label === label);
  return [...boxed.filter(object => !isRegion(object)), ...regions];
}

/** `picture` is the whole frame at its `fittedSize`. */
export async function detect(
  model: LazyModel,
  picture: Picture,
): Promise<Sighting[]> {
  const outputs = await model.run([letterbox(picture)], TIMING.detectorLimitMs);
  return readSightings(outputs, picture);
}
