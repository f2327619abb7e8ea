// One page of Setup. Each is its own entry in the stack, so the system's ways
// of going back all work.
import { SETUP_PAGES, SETUP_TITLES } from '@forefeel/shared';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BAR_MAX_SCALE } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { useCore } from '../../context/CoreContext';
import { useTheme } from '../../context/ThemeContext';
import type { ScreenProps } from '../../navigation/types';
import { LevelsPage } from './LevelsPage';
import { ModesPage } from './ModesPage';
import { SafetyPage } from './SafetyPage';
import { WelcomePage } from './WelcomePage';

const PAGES = {
  welcome: WelcomePage,
  modes: ModesPage,
  levels: LevelsPage,
  safety: SafetyPage,
};

export function SetupScreen({ navigation, route }: ScreenProps<'Setup'>) {
  const { onboarding } = useCore();
  const { colors } = useTheme();
  const { page } = route.params;
  const index = SETUP_PAGES.indexOf(page);
  const next = SETUP_PAGES.at(index + 1);
  const Page = PAGES[page];
  return (
    <Screen
      title={SETUP_TITLES[page]}
      onBack={index > 0 ? navigation.goBack : undefined}
      corner={
        <AppText color={colors.mutedText} maxScale={BAR_MAX_SCALE}>
          {`Page ${index + 1} of ${SETUP_PAGES.length}`}
        </AppText>
      }
      footer={
        next ? (
          <Button
            label="Next"
            onPress={() => navigation.navigate('Setup', { page: next })}
          />
        ) : (
          <Button
            label="Finish"
            onPress={() => onboarding.update({ onboardingDone: true })}
          />
        )
      }
    >
      <Page />
    </Screen>
  );
}
