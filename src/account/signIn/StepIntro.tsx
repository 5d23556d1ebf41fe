import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { spacing } from '@/theme';

/** In a shorter window, the icon would push the field under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 780;

interface StepIntroProps {
  icon: IconName;
  title: string;
  children: ReactNode;
}

export function StepIntro({ icon, title, children }: StepIntroProps): ReactNode {
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;
  return (
    <>
      {hasIcon && <IconTile icon={icon} size={56} />}
      <View style={styles.text}>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        <AppText color="textSecondary">{children}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs },
});
