import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CreatorCredit } from './CreatorCredit';
import { findNextPart } from './findNextPart';
import { useOpenLesson } from './LessonContext';
import { useLessons } from '@/catalog/useLessons';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { formatCount } from '@/components/formatCount';
import { IconTile } from '@/components/IconTile';
import { useAnnouncement } from '@/device/useAnnouncement';
import { usePlayback, usePlaybackSelector } from '@/player/PlaybackContext';
import { spacing } from '@/theme';
import { useTranscriptSelector } from '@/transcript/TranscriptStore';

/** Follows the last line: what to do next, and the creator's credit. */
export function LessonEnd(): ReactNode {
  const navigation = useNavigation();
  const { lesson, lines } = useOpenLesson();
  const { lessons = [] } = useLessons();
  const { seekToLine } = usePlayback();
  const hasEnded = usePlaybackSelector((playback) => playback.hasEnded);
  const lemmaIds = useTranscriptSelector((state) => state.savedLemmaIds);
  const nextPart = findNextPart(lesson, lessons);
  const hasSavedWords = lemmaIds.length > 0;
  const title = hasEnded ? 'Lesson complete' : 'End of the lesson';
  useAnnouncement(hasEnded ? title : undefined);

  return (
    <View style={styles.footer}>
      <Card>
        <View style={styles.summary}>
          <IconTile icon={hasEnded ? 'checkmark-circle' : 'flag-outline'} />
          <View style={styles.text}>
            <AppText role="heading" variant="sectionTitle">
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {nextPart
                ? `Up next: ${nextPart.title}`
                : `${formatCount(lines.length, 'line')} · ${formatCount(lemmaIds.length, 'word')} saved`}
            </AppText>
          </View>
        </View>
        <View style={styles.actions}>
          {hasSavedWords && (
            <Button
              label={`Review ${formatCount(lemmaIds.length, 'new word')}`}
              icon="albums-outline"
              onPress={() => navigation.navigate('ReviewSession', { lemmaIds })}
              style={styles.action}
            />
          )}
          {nextPart ? (
            <Button
              label="Next part"
              icon="play-forward-outline"
              variant={hasSavedWords ? 'secondary' : 'primary'}
              onPress={() =>
                navigation.dispatch(StackActions.replace('Lesson', { lessonId: nextPart.id }))
              }
              style={styles.action}
            />
          ) : (
            <Button
              label="Watch again"
              icon="refresh-outline"
              variant="secondary"
              onPress={() => seekToLine(0)}
              style={styles.action}
            />
          )}
        </View>
      </Card>
      <CreatorCredit lesson={lesson} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.xs, padding: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
