import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { spacing } from '@/theme';

// YouTube forbids charging for a video, so these name only the transcript and the study tools.
const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'chatbubbles-outline', text: 'Every transcript, with Thai, romanisation and English' },
  { icon: 'pulse-outline', text: 'Meaning and tones for the words you tap' },
  { icon: 'bookmark-outline', text: 'Saved words stay yours if you cancel' },
];

export function Benefits(): ReactNode {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.benefit}>
          <IconTile icon={icon} />
          <AppText color="textSecondary" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
