// One line in a box that cannot grow: as large as is asked for, or as fits.
import { Text } from 'react-native';

import { fonts, LEADING } from '../../theme/theme';

/** The height that a line takes. Its own box is taller, so no letter is clipped. */
export const FITTED_LEADING = 1.08;

// Generous widths for the bold face, in ems. Sizing by them needs no second
// layout for each new distance, and keeps the size steady as digits change.
function widthEm(character: string): number {
  if (/[mwMW…]/.test(character)) return 0.92;
  if (/[ .,'ijl]/.test(character)) return 0.32;
  if (/[frt]/.test(character)) return 0.4;
  return /[a-z]/.test(character) ? 0.59 : 0.68;
}

export function sizeToFit(text: string, width: number): number {
  return width / [...text].reduce((ems, each) => ems + widthEm(each), 0);
}

interface FittedLineProps {
  /** Already scaled to the user's text size. */
  fontSize: number;
  width: number;
  color: string;
  weight?: keyof typeof fonts;
  children: string;
}

export function FittedLine({
  fontSize,
  width,
  color,
  weight = 'bold',
  children,
}: FittedLineProps) {
  const fitted = Math.floor(Math.min(fontSize, sizeToFit(children, width)));
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        color,
        fontFamily: fonts[weight],
        fontSize: fitted,
        lineHeight: fitted * LEADING,
        marginVertical: (fitted * (FITTED_LEADING - LEADING)) / 2,
      }}
    >
      {children}
    </Text>
  );
}
