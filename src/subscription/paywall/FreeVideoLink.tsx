import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Lesson } from '@/api/types';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { PressableSurface } from '@/components/PressableSurface';
import { useOpenUrl } from '@/components/useOpenUrl';
import { createThemedStyles, radii, spacing } from '@/theme';

const LABEL = 'Watch the video free on YouTube';

export function FreeVideoLink({ lesson }: { lesson: Lesson }): ReactNode {
  const styles = useStyles();
  const openUrl = useOpenUrl();
  const watchUrl = `https://www.youtube.com/watch?v=${encodeURIComponent(lesson.videoId)}`;
  return (
    <PressableSurface
      role="link"
      aria-label={LABEL}
      accessibilityHint={lesson.title}
      onPress={() => openUrl(watchUrl)}
      style={styles.link}
    >
      <Icon name="logo-youtube" size={24} color="textSecondary" />
      <View style={styles.text}>
        <AppText variant="captionStrong">{LABEL}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {lesson.title}
        </AppText>
      </View>
      <Icon name="open-outline" size={16} color="textSecondary" />
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.tint,
    borderRadius: radii.button,
  },
  text: { flex: 1 },
}));
