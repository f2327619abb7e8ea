// A row that plays one level or side, and stops it when pressed again.
import { SAMPLE_NAMES, type Sample } from '@forefeel/shared';
import type { ReactNode } from 'react';

import { useTheme } from '../context/ThemeContext';
import type { DemoControls } from '../hooks/useAlertDemo';
import { Icon } from './Icon';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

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
    <Touchable
      tone={isPlaying ? tones.primary : tones.plain}
      aria-label={SAMPLE_NAMES[sample]}
      accessibilityHint={detail}
      onPress={() => (isPlaying ? demo.stop() : demo.play([sample]))}
    >
      <RowContent
        label={SAMPLE_NAMES[sample]}
        detail={detail}
        ink={isPlaying ? tones.primary.ink : undefined}
        leading={picture(accent)}
        trailing={<Icon name={isPlaying ? 'stop' : 'play'} color={accent} />}
      />
    </Touchable>
  );
}
