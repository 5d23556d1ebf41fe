import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { createThemedStyles, radii, spacing } from '@/theme';

import { NO_THAI_VOICE_MESSAGE } from '../speechMessages';

export function NoVoiceNotice(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon name="volume-mute-outline" size={24} />
      <AppText variant="caption" style={styles.message}>
        {NO_THAI_VOICE_MESSAGE}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: colors.tint,
    borderRadius: radii.button,
  },
  message: { flex: 1 },
}));
