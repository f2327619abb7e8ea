// Sound Test: every alert level, and a tick from the left, centre and right.
import { narrateSoundTest, SIDES, sidesNotice } from '@forefeel/shared';
import { useCallback } from 'react';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { LevelDemo } from '../../components/LevelDemo';
import { Paragraph } from '../../components/Paragraph';
import { SampleRow } from '../../components/SampleRow';
import { Screen } from '../../components/Screen';
import { useCore } from '../../context/CoreContext';
import { useAlertDemo } from '../../hooks/useAlertDemo';
import { useObservable } from '../../hooks/useObservable';
import type { ScreenProps } from '../../navigation/types';

export function SoundTestScreen({ navigation }: ScreenProps<'SoundTest'>) {
  const core = useCore();
  const demo = useAlertDemo(
    useCallback(scope => void narrateSoundTest(core, scope), [core]),
  );
  // The notice follows the headphones.
  useObservable(core.services.device.headphones);
  const notice = sidesNotice(core);
  return (
    <Screen title="Sound Test" onBack={navigation.goBack}>
      <LevelDemo demo={demo} />
      <Card heading="Direction">
        {SIDES.map(side => (
          <SampleRow
            key={side}
            sample={side}
            demo={demo}
            picture={color => <Icon name={side} color={color} />}
          />
        ))}
      </Card>
      {notice && <Paragraph>{notice}</Paragraph>}
    </Screen>
  );
}
