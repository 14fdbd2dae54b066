import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme';

// Glyphs that Feather lacks, drawn on its 24-unit grid.
const DRAWN_GLYPH_PATHS = {
  gamepad:
    'M7.5 6h9a4.5 4.5 0 0 1 4.4 3.6l1.1 5.8a3 3 0 0 1-5.2 2.5L15 16H9l-1.8 1.9A3 3 0 0 1 2 15.4l1.1-5.8A4.5 4.5 0 0 1 7.5 6zM8 9.5v3M6.5 11h3M15 12h.01M17.5 10h.01',
  handheld:
    'M4 6h16a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3H4a3 3 0 0 1-3-3V9a3 3 0 0 1 3-3zM7 6v12M17 6v12M4 10.5h.01M20 10.5h.01',
  keyboard:
    'M4 5h16a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM6 9h.01M10 9h.01M14 9h.01M18 9h.01M8 12h.01M12 12h.01M16 12h.01M8 15.5h8',
  'qr-code':
    'M3 3h7v7H3zM14 3h7v7h-7zM3 14h7v7H3zM6.5 6.5h.01M17.5 6.5h.01M6.5 17.5h.01M14 17v-3h3M21 14h.01M14 21h.01M18 21h3v-3',
  vibration:
    'M10 3h4a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2h-4a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM4 8v8M20 8v8',
};

export type IconName = keyof typeof Feather.glyphMap | keyof typeof DRAWN_GLYPH_PATHS;

function isDrawnGlyph(name: IconName): name is keyof typeof DRAWN_GLYPH_PATHS {
  return name in DRAWN_GLYPH_PATHS;
}

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 20, color = colors.text }: Props) {
  if (!isDrawnGlyph(name)) {
    return (
      <Feather aria-hidden name={name} size={size} color={color} style={{ lineHeight: size }} />
    );
  }
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={DRAWN_GLYPH_PATHS[name]}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

/** One icon for each of the pad's system keys, on every screen. `home` is the keyboard's Home key. */
export const PAD_ICONS = {
  BACK: 'copy',
  GUIDE: 'gamepad',
  START: 'menu',
  quickMenu: 'more-horizontal',
} as const satisfies Record<string, IconName>;

export const DIRECTIONS = ['UP', 'DOWN', 'LEFT', 'RIGHT'] as const;

export const DIRECTION_ICONS = {
  UP: 'chevron-up',
  DOWN: 'chevron-down',
  LEFT: 'chevron-left',
  RIGHT: 'chevron-right',
} as const;
