// Settings. Each change takes effect at once, and is heard or felt if it can be.
import { NO_TUTORIAL_SEEN, playOneTick, SAVE_FAILED } from '@forefeel/shared';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { PressableRow } from '../../components/PressableRow';
import { Screen } from '../../components/Screen';
import { useCore } from '../../context/CoreContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import type { ScreenProps } from '../../navigation/types';
import { StepperRow } from './StepperRow';
import { SwitchRow } from './SwitchRow';
import { useRatePreview } from './useRatePreview';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { alerts, onboarding, settings } = useCore();
  const { colors } = useTheme();
  const settingsUnsaved = useObservable(settings.saveFailed);
  const onboardingUnsaved = useObservable(onboarding.saveFailed);
  const previewRate = useRatePreview();
  const previewTick = () => playOneTick(alerts);

  const saveAgain = () => {
    settings.update({});
    onboarding.update({});
  };
  const replayTutorials = () => {
    onboarding.update({ tutorialSeen: NO_TUTORIAL_SEEN });
    navigation.goBack();
  };

  return (
    <Screen title="Settings" onBack={navigation.goBack}>
      {(settingsUnsaved || onboardingUnsaved) && (
        <>
          <Notice>{SAVE_FAILED}</Notice>
          <Button tone="tinted" label="Save again" onPress={saveAgain} />
        </>
      )}
      <Card heading="Alerts">
        <StepperRow setting="tickVolume" preview={previewTick} />
        <StepperRow setting="hapticStrength" preview={previewTick} />
        <SwitchRow
          setting="spatialAudio"
          label="Spatial audio"
          detail="In headphones, ticks come from the obstacle's side"
        />
        <PressableRow
          label="Sound Test"
          detail="Hear and feel each alert"
          trailing={<Icon name="forward" color={colors.accent} />}
          onPress={() => navigation.navigate('SoundTest')}
        />
      </Card>
      <Card heading="Walking">
        <StepperRow setting="alarmDistanceM" />
        <SwitchRow
          setting="followObstacles"
          label="Follow obstacles"
          detail="Keep warning of low and high things as you near them"
        />
      </Card>
      <Card heading="Speech">
        <StepperRow setting="speechRate" preview={previewRate} />
        <StepperRow setting="describeIntervalS" />
      </Card>
      <Card heading="General">
        <SwitchRow
          setting="brailleHello"
          label="Braille hello"
          detail="Tap out “hello” at launch"
        />
        <PressableRow
          label="Replay tutorials"
          detail="Each mode explains itself again, starting now"
          trailing={<Icon name="repeat" color={colors.accent} />}
          onPress={replayTutorials}
        />
      </Card>
    </Screen>
  );
}
