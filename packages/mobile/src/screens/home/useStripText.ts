// The words in Home's strip: the last description, the text being read, or
// else advice on what to do.
import type { Mode } from '@forefeel/shared';

import { useCore } from '../../context/CoreContext';
import { useField, useObservable } from '../../hooks/useObservable';
import { ADVICE } from './readouts';

export function useStripText(mode: Mode): { text: string; language?: string } {
  const { access, describe, readText, services, walking } = useCore();
  const permission = useObservable(access.permission);
  const screenReaderOn = useObservable(services.screenReader.enabled);
  const sight = useField(walking.view, 'sight');
  const alertsOff = useField(walking.view, 'alertsOff');
  const description = useField(describe.view, 'description');
  const { status, text, language } = useObservable(readText.view);

  if (permission !== 'granted') return { text: ADVICE.noCamera };
  switch (mode) {
    case 'walking':
      if (alertsOff) return { text: ADVICE.alertsOff };
      if (sight === 'blind') return { text: ADVICE.blind };
      return { text: ADVICE.walking(screenReaderOn) };
    case 'describe':
      return { text: description?.text ?? ADVICE.describe };
    case 'readText':
      if (status === 'failed') return { text: ADVICE.readTextFailed };
      if (text === null) return { text: ADVICE.readText };
      return { text, language: language ?? undefined };
  }
}
