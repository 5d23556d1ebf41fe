import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { useShowToast } from '@/components/Toast';
import { MIN_TOUCH_TARGET } from '@/theme';

export function CreatorCredit({ lesson }: { lesson: Lesson }): ReactNode {
  const showToast = useShowToast();
  if (lesson.creatorName === '') return null;

  const label = `Video by ${lesson.creatorName}`;
  const text = (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.text}>
      {label}
    </AppText>
  );
  if (lesson.creatorUrl === '') return <View style={styles.credit}>{text}</View>;
  return (
    <PressableSurface
      role="link"
      aria-label={label}
      onPress={() =>
        Linking.openURL(lesson.creatorUrl).catch(() => showToast('The link couldn’t be opened'))
      }
      style={styles.credit}
    >
      {text}
      <Icon name="open-outline" size={14} color="textSecondary" />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  credit: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
