// A row that plays one level or side, and stops it when pressed again.
import { SAMPLE_NAMES, type Sample } from '@forefeel/shared';
import type { ReactNode } from 'react';

import { useTheme } from '../context/ThemeContext';
import type { DemoControls } from '../hooks/useAlertDemo';
import { Icon } from './Icon';
import { PressableRow } from './PressableRow';

interface SampleRowProps {
  sample: Sample;
  detail?: string;
  demo: DemoControls;
  picture: (color: string) => ReactNode;
}

export function SampleRow({ sample, detail, demo, picture }: SampleRowProps) {
  const { colors, tones } = useTheme();
  const isPlaying = demo.playing === sample;
  const accent = isPlaying ? tones.primary.ink : colors.accent;
  return (
    <PressableRow
      label={SAMPLE_NAMES[sample]}
      detail={detail}
      highlighted={isPlaying}
      leading={picture(accent)}
      trailing={<Icon name={isPlaying ? 'stop' : 'play'} color={accent} />}
      onPress={() => (isPlaying ? demo.stop() : demo.play([sample]))}
    />
  );
}
