// A setting that goes in steps. To a screen reader it is one adjustable control
// with its value in words; to a finger, a minus and a plus.
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useCore } from '../../context/CoreContext';
import { useTheme } from '../../context/ThemeContext';
import { useField, useObservable } from '../../hooks/useObservable';
import { spacing } from '../../theme/theme';
import { StepButton } from './StepButton';
import {
  nearestStep,
  STEPPERS,
  type Step,
  type SteppedSetting,
} from './steppers';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StepperRowProps {
  setting: SteppedSetting;
  /** Lets the user judge the new value, once it is in effect. */
  preview?: (step: Step) => void;
}

export function StepperRow({ setting, preview }: StepperRowProps) {
  const { services, settings } = useCore();
  const { colors, largeText } = useTheme();
  const screenReaderOn = useObservable(services.screenReader.enabled);
  const { label, steps } = STEPPERS[setting];
  const index = nearestStep(steps, useField(settings, setting));

  const move = (by: 1 | -1) => {
    const step: Step | undefined = steps[index + by];
    if (!step) return;
    settings.update({ [setting]: step.value });
    preview?.(step);
  };

  return (
    <View style={[styles.row, !largeText && styles.oneLine]}>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        // Given a minimum too, TalkBack would add a meaningless percentage.
        aria-valuemax={steps.length - 1}
        aria-valuenow={index}
        aria-valuetext={steps[index].text}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          move(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={!largeText && styles.words}
      >
        <AppText variant="label">{label}</AppText>
        <AppText color={colors.accent}>{steps[index].text}</AppText>
      </View>
      <View
        accessibilityElementsHidden={screenReaderOn}
        importantForAccessibility={
          screenReaderOn ? 'no-hide-descendants' : 'auto'
        }
        style={styles.buttons}
      >
        <StepButton
          icon="minus"
          label={`Decrease ${label}`}
          atEnd={index === 0}
          onPress={() => move(-1)}
        />
        <StepButton
          icon="plus"
          label={`Increase ${label}`}
          atEnd={index === steps.length - 1}
          onPress={() => move(1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: spacing.s,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.m,
  },
  oneLine: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
  buttons: { flexDirection: 'row', gap: spacing.s },
});
