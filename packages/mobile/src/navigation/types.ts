// The app's screens, and what each is given.
import type { SetupPage } from '@forefeel/shared';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Setup: { page: SetupPage };
  Home: undefined;
  Settings: undefined;
  SoundTest: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
