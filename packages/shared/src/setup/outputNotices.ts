// Why a demo may not be heard or felt, so that silence is never a puzzle.
import type { Observable } from '../helpers/Store';
import type { Services } from '../services';
import type { Settings } from '../settings/records';

export interface OutputParts {
  services: Pick<Services, 'device' | 'haptics'>;
  settings: Observable<Settings>;
}

function vibrationNotice({ services, settings }: OutputParts): string | null {
  if (!services.haptics.available.get()) return 'Vibration not available';
  return settings.get().hapticStrength === 'off'
    ? 'Vibration is off. Raise Haptic strength in Settings.'
    : null;
}

function soundNotice({ services, settings }: OutputParts): string | null {
  if (services.device.muted.get()) {
    return 'The phone is muted. Turn its volume up to hear ticks.';
  }
  return settings.get().tickVolume === 0
    ? 'Ticks are silent. Raise Tick volume in Settings.'
    : null;
}

export function outputNotices(parts: OutputParts): string[] {
  return [vibrationNotice(parts), soundNotice(parts)].filter(
    notice => notice !== null,
  );
}

/** Why left, centre and right would all sound alike. */
export function sidesNotice({
  services,
  settings,
}: OutputParts): string | null {
  if (!services.device.headphones.get()) {
    return 'Connect headphones to hear each side.';
  }
  return settings.get().spatialAudio
    ? null
    : 'Turn on Spatial audio in Settings to hear each side.';
}
