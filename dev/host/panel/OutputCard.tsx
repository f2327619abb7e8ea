// What the user would hear and feel.
import type { Host } from '../createHost';
import { Captions } from './Captions';
import { Card } from './Card';
import { Timeline } from './Timeline';
import { SHOWN_MS } from './timelineMarks';

export function OutputCard({ host }: { host: Host }) {
  return (
    <Card title="Heard and felt" note={`The last ${SHOWN_MS / 1000} seconds`}>
      <Timeline host={host} />
      <Captions host={host} />
    </Card>
  );
}
