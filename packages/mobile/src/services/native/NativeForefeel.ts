// Our one native module: what no kept library gives. Codegen reads this file.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeTextLine = {
  text: string;
  confidence: number;
  /** Clockwise from the text's top left, as fractions of the picture, y down. */
  corners: { x: number; y: number }[];
};

export interface Spec extends TurboModule {
  /** `script` picks one of Android's recognisers; iOS picks its own. */
  readText(jpegBase64: string, script: string): Promise<NativeTextLine[]>;
  /** The system's own scale, from 0 for cool. */
  thermalState(): Promise<number>;
  /** Across the longer side of the camera's picture; 0 when it is unknown. */
  fieldOfViewDeg(cameraId: string): Promise<number>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Forefeel');
