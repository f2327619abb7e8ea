// The entry point of `npm run dev`: the app on browser stand-ins, in real time.
import { systemClock } from '@forefeel/shared';
import { createRoot } from 'react-dom/client';

import { createHost } from './createHost';
import { Page } from './Page';
import { offlineVoices } from './standIns/browserSpeech';
import { playAloud } from './standIns/Loudspeaker';

const host = createHost({
  clock: systemClock(window),
  framesPerSecond: 30,
  voices: offlineVoices,
});
await playAloud(host.events);

// A hidden tab's timers are slowed, so it counts as leaving the app.
document.addEventListener('visibilitychange', () =>
  host.system.setForeground(!document.hidden),
);

createRoot(document.getElementById('root')!).render(<Page host={host} />);
