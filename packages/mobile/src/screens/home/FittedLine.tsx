// One line in a box that cannot grow: as large as is asked for, or as fits.
import { Text } from 'react-native';

import { fonts } from '../../theme/theme';

export const FITTED_LEADING = 1.2;

// Generous widths for the bold face, in ems. Sizing by them needs no second
// layout for each new distance, and keeps the size steady as digits change.
const SLIM = /[ .,'fijlrt]/g;
const WIDE = /[mwMW…]/g;
const EMS = { slim: 0.36, usual: 0.62, wide: 0.9 };

function widthEm(text: string): number {
  const slim = text.match(SLIM)?.length ?? 0;
  const wide = text.match(WIDE)?.length ?? 0;
  const usual = text.length - slim - wide;
  return slim * EMS.slim + usual * EMS.usual + wide * EMS.wide;
}

export function sizeToFit(text: string, width: number): number {
  return width / widthEm(text);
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
        lineHeight: fitted * FITTED_LEADING,
      }}
    >
      {children}
    </Text>
  );
}
