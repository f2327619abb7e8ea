// The rounded surface of a mode's button.
import type { Mode, Size } from '@forefeel/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, type Tone } from '../../theme/theme';

export const TILE_GAP = spacing.m;

export interface ModeTileProps {
  mode: Mode;
  size: Size;
  pressed: boolean;
}

/** The room inside a tile. Its padding shrinks with it on a small phone. */
export function roomIn({ width, height }: Size): Size {
  return { width: width * 0.88, height: height * 0.84 };
}

interface TileProps {
  tone: Tone;
  size: Size;
  pressed: boolean;
  children: ReactNode;
}

export function Tile({ tone, size, pressed, children }: TileProps) {
  const surface = {
    height: size.height,
    backgroundColor: pressed ? tone.pressed : tone.fill,
    borderColor: tone.outline,
  };
  return (
    <View style={[styles.tile, surface]}>
      <View style={[styles.room, roomIn(size)]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    borderWidth: sizes.outline,
  },
  room: { flexDirection: 'row', alignItems: 'center', gap: TILE_GAP },
});
