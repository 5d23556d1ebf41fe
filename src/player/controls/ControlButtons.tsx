import type { ReactNode } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import {
  type ColorName,
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radii,
  shadows,
  spacing,
} from '@/theme';

import type { Control } from './useControls';

const PLAY_BUTTON_SIZE = 56;
const LARGE_BUTTON_HEIGHT = 68;
// Seven captions share one row, so they follow large system text only a little.
const MAX_CAPTION_SCALE = 1.2;
const SMALL_WINDOW_SIDE = 340;
const SMALL_CAPTION_SCALE = 0.9;

interface ControlSymbolProps {
  symbol: Control['symbol'];
  size: number;
  color: ColorName;
}

function ControlSymbol({ symbol, size, color }: ControlSymbolProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.symbol, { height: size + spacing.xs }]}>
      {'icon' in symbol ? (
        <Icon name={symbol.icon} size={size} color={color} />
      ) : (
        <AppText variant="sectionTitle" color={color} scale={size / 28} allowFontScaling={false}>
          {symbol.text}
        </AppText>
      )}
    </View>
  );
}

interface ControlButtonProps {
  control: Control;
  style?: StyleProp<ViewStyle>;
}

export function CompactButton({ control, style }: ControlButtonProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const isSmallWindow = Math.min(width, height) < SMALL_WINDOW_SIDE;
  const symbolColor = control.isHighlighted ? 'onPrimary' : 'text';
  return (
    <PressableSurface {...control.pressableProps} style={[styles.compact, style]}>
      <View style={[styles.indicator, control.isHighlighted && styles.highlightedIndicator]}>
        <ControlSymbol symbol={control.symbol} size={20} color={symbolColor} />
      </View>
      <AppText
        variant="badge"
        scale={isSmallWindow ? SMALL_CAPTION_SCALE : 1}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      >
        {control.caption}
      </AppText>
    </PressableSurface>
  );
}

export function PlayButton({ control, style }: ControlButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableSurface {...control.pressableProps} style={[styles.play, style]}>
      <ControlSymbol symbol={control.symbol} size={26} color="onPrimary" />
    </PressableSurface>
  );
}

export function LargeButton({
  control,
  isPrimary,
}: {
  control: Control;
  isPrimary: boolean;
}): ReactNode {
  const styles = useStyles();
  const color = isPrimary ? 'onPrimary' : 'text';
  return (
    <PressableSurface
      {...control.pressableProps}
      style={[
        styles.large,
        isPrimary && styles.largePrimary,
        control.isHighlighted && styles.largeHighlighted,
      ]}
    >
      <ControlSymbol symbol={control.symbol} size={30} color={color} />
      <AppText
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CAPTION_SCALE}
      >
        {control.caption}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  symbol: { alignItems: 'center', justifyContent: 'center' },
  compact: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  indicator: { width: 46, borderRadius: radii.button, overflow: 'hidden' },
  highlightedIndicator: { backgroundColor: colors.primary },
  play: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    justifyContent: 'center',
    backgroundColor: colors.primary,
    borderRadius: radii.row,
    boxShadow: shadows.control,
  },
  large: {
    flex: 1,
    minWidth: 64,
    minHeight: LARGE_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.row,
    boxShadow: shadows.control,
  },
  largeHighlighted: { backgroundColor: colors.tintStrong, borderColor: colors.primary },
  largePrimary: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
