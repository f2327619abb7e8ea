// Warns when alerts could be neither heard nor felt, or when one way fails.
import type { Observable } from '../../helpers/Store';
import type { ModeParts, ModeVisit } from '../../modes/ModeRunner';

export const ALERTS_OFF =
  'Sound and vibration are both off, so you will get no alerts.';

export function watchOutputs(
  { services, settings, alerts, vibration, cues }: ModeParts,
  visit: ModeVisit,
  onChange: (alertsOff: boolean) => void,
): void {
  const { device, haptics } = services;
  let wasOff = false;
  const check = () => {
    const silent = settings.get().tickVolume === 0 || device.muted.get();
    const off = silent && vibration.strength() === null;
    if (off && !wasOff) {
      visit.say({ text: ALERTS_OFF, urgency: 'prompt', topic: ALERTS_OFF });
      // A muted phone swallows the words too.
      if (haptics.available.get()) cues.play('fault', 'high');
    }
    wasOff = off;
    onChange(off);
  };
  const sources: Observable<unknown>[] = [
    settings,
    device.muted,
    haptics.available,
  ];
  sources.forEach(source => visit.scope.watch(source, check));
  check();

  const sayOnFirstFailure = (working: Observable<boolean>, text: string) => {
    const watching = visit.scope.child();
    const onWorking = (isWorking: boolean) => {
      if (isWorking) return;
      watching.close();
      visit.say({ text, urgency: 'prompt' });
    };
    watching.watch(working, onWorking);
    onWorking(working.get());
  };
  sayOnFirstFailure(alerts.soundWorking, 'Tick sounds are not working');
  sayOnFirstFailure(vibration.working, 'Vibration is not working');
}
