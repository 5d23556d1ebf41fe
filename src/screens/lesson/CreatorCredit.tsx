import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/types';
import { AppText } from '@/components/AppText';
import { TextLink } from '@/components/TextLink';
import { MIN_TOUCH_TARGET } from '@/theme';

export function CreatorCredit({ lesson }: { lesson: Lesson }): ReactNode {
  if (lesson.creatorName === '') return null;
  const label = `By ${lesson.creatorName}`;
  return (
    <View style={styles.credit}>
      {lesson.creatorUrl === '' ? (
        <AppText variant="caption" color="textMuted" align="center">
          {label}
        </AppText>
      ) : (
        <TextLink label={label} url={lesson.creatorUrl} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { minHeight: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
