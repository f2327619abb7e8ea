// Says a new speech rate at that rate. A screen reader says the value itself.
import { untilBackground, type Scope } from '@forefeel/shared';
import { useCallback, useRef } from 'react';

import { useCore } from '../../context/CoreContext';
import { useWhileShown } from '../../hooks/useWhileShown';
import { STEPPERS, type Step } from './steppers';

export function useRatePreview(): (step: Step) => void {
  const { appScope, services, speech } = useCore();
  const sample = useRef<Scope>(null);
  useWhileShown(
    useCallback(scope => scope.onClose(() => sample.current?.close()), []),
  );
  return step => {
    sample.current?.close();
    if (services.screenReader.enabled.get()) return;
    const text = `${STEPPERS.speechRate.label}: ${step.text}`;
    sample.current = untilBackground(appScope, services.device);
    speech.say({ text }, sample.current);
  };
}
