// The face of the running mode: its name, a readout as large as the button
// allows, a caption, and in Walking the level meter.
import { MODE_NAMES, type Mode } from '@forefeel/shared';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { LevelMeter, METER_ASPECT } from '../../components/LevelMeter';
import { useCore } from '../../context/CoreContext';
import { useTheme } from '../../context/ThemeContext';
import { useObservable } from '../../hooks/useObservable';
import { spacing } from '../../theme/theme';
import { FITTED_LEADING, FittedLine, sizeToFit } from './FittedLine';
import {
  describeReadout,
  NO_CAMERA,
  readTextReadout,
  walkingReadout,
  type Readout,
} from './readouts';
import { roomIn, Tile, TILE_GAP, type ModeTileProps } from './Tile';

const SMALL_LINE_PT = 26;
/** A headline in words. A distance takes all the room there is. */
const WORDS_PT = 54;
/** Of the room's height, the most that the name or the caption may take. */
const SMALL_LINE_SHARE = 0.26;
/** Of the headline's size, so that a long headline still leads. */
const CAPTION_SHARE = 0.85;
/** Of the room's width. */
const METER_SHARE = { normal: 0.35, largeText: 0.3 };

function useReadout(mode: Mode): Readout {
  const { access, walking, describe, readText } = useCore();
  const readouts = {
    walking: walkingReadout(useObservable(walking.view)),
    describe: describeReadout(useObservable(describe.view)),
    readText: readTextReadout(useObservable(readText.view)),
  };
  const cameraAllowed = useObservable(access.permission) === 'granted';
  return cameraAllowed ? readouts[mode] : NO_CAMERA;
}

export function ActiveTile({ mode, size, pressed }: ModeTileProps) {
  const { largeText, scale, tones } = useTheme();
  const { tone, headline, caption, meter, icon } = useReadout(mode);
  const color = tones[tone].ink;
  const room = roomIn(size);
  const meterWidth =
    room.width * METER_SHARE[largeText ? 'largeText' : 'normal'];
  const width = meter ? room.width - meterWidth - TILE_GAP : room.width;
  const linesPt = room.height / FITTED_LEADING;
  const smallPt = Math.min(SMALL_LINE_PT * scale, linesPt * SMALL_LINE_SHARE);
  const headlinePt = Math.min(
    meter ? Infinity : WORDS_PT * scale,
    linesPt - 2 * smallPt,
    sizeToFit(headline, width),
  );
  const captionPt = Math.min(smallPt, headlinePt * CAPTION_SHARE);
  const line = { width, color };
  return (
    <Tile tone={tones[tone]} size={size} pressed={pressed}>
      <View style={styles.words}>
        <View style={styles.nameRow}>
          <Icon name={mode} color={color} size={smallPt * FITTED_LEADING} />
          <View style={styles.name}>
            <FittedLine fontSize={smallPt} {...line}>
              {MODE_NAMES[mode]}
            </FittedLine>
          </View>
          {icon && (
            <Icon name={icon} color={color} size={smallPt * FITTED_LEADING} />
          )}
        </View>
        <FittedLine fontSize={headlinePt} {...line}>
          {headline}
        </FittedLine>
        <FittedLine fontSize={captionPt} {...line}>
          {caption}
        </FittedLine>
      </View>
      {meter && (
        <LevelMeter
          level={meter}
          color={color}
          height={meterWidth / METER_ASPECT}
        />
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-between' },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.s },
  name: { flex: 1 },
});
