import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ThaiText } from '@/components/ThaiText';
import { Romanisation } from '@/pronunciation/Romanisation';
import { useAppDispatch } from '@/store/hooks';
import { MIN_TOUCH_TARGET, spacing, useColors } from '@/theme';

import { settingsChanged, TEXT_SCALE_RANGE } from './settingsSlice';
import { useSetting } from './useSetting';

// The slider counts in percent, because steps of 0.05 add up to more than the maximum.
function convertToPercent(scale: number): number {
  return Math.round(scale * 100);
}

export function TextSizeSetting(): ReactNode {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const textScale = useSetting('textScale');
  const showRomanisation = useSetting('showRomanisation');
  const percent = convertToPercent(textScale);
  return (
    <View style={styles.setting}>
      <View style={styles.heading}>
        <AppText>Text size</AppText>
        <AppText variant="bodyStrong">{percent}%</AppText>
      </View>
      <Slider
        accessibilityLabel="Text size"
        accessibilityValue={{ text: `${percent}%` }}
        tapToSeek
        value={percent}
        minimumValue={convertToPercent(TEXT_SCALE_RANGE.min)}
        maximumValue={convertToPercent(TEXT_SCALE_RANGE.max)}
        step={convertToPercent(TEXT_SCALE_RANGE.step)}
        onValueChange={(value) => dispatch(settingsChanged({ textScale: Math.round(value) / 100 }))}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.tintStrong}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <ThaiText scale={textScale} align="center">
        ขอกาแฟเย็นครับ
      </ThaiText>
      {showRomanisation && (
        <Romanisation text="kɔ̌ɔ gaa-fɛɛ yen kráp" scale={textScale} align="center" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { paddingVertical: spacing.md },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
  slider: { height: MIN_TOUCH_TARGET },
});
