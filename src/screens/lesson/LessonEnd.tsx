import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lesson } from '@/api/types';
import { useLessons } from '@/catalog/useLessons';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { formatCount } from '@/components/formatCount';
import { IconTile } from '@/components/IconTile';
import { useAnnouncement } from '@/device/useAnnouncement';
import { usePlayback, usePlaybackSelector } from '@/player/PlaybackContext';
import { useAppSelector } from '@/store/hooks';
import { useEntitlementStatus } from '@/subscription/useEntitlement';
import { isLessonLocked } from '@/subscription/useLessonAccess';
import { spacing } from '@/theme';
import { useTranscriptSelector } from '@/transcript/TranscriptStore';
import type { SavedWord } from '@/vocab/savedWord';
import { selectWordsByLemmaId } from '@/vocab/selectors';

import { CreatorCredit } from './CreatorCredit';
import { findNextPart } from './findNextPart';
import { useOpenLesson } from './LessonContext';

function isNewWord(word: SavedWord | undefined): boolean {
  return word?.status === 'review' && word.logs.length === 0;
}

/** Follows the last line: what to do next, and the creator's credit. */
export function LessonEnd(): ReactNode {
  const navigation = useNavigation();
  const { lesson, lines } = useOpenLesson();
  const { lessons = [] } = useLessons();
  const { seekToLine } = usePlayback();
  const hasFinishedLines = usePlaybackSelector((playback) => playback.hasFinishedLines);
  const lemmaIds = useTranscriptSelector((state) => state.savedLemmaIds);
  const wordsByLemmaId = useAppSelector(selectWordsByLemmaId);
  const entitlementStatus = useEntitlementStatus();
  const newLemmaIds = lemmaIds.filter((lemmaId) => isNewWord(wordsByLemmaId.get(lemmaId)));
  const nextPart = findNextPart(lesson, lessons);
  const hasNewWords = newLemmaIds.length > 0;
  const title = hasFinishedLines ? 'Lesson complete' : 'End of the lesson';
  useAnnouncement(hasFinishedLines ? title : undefined);

  function openNextPart(part: Lesson): void {
    // The second tap of a double tap would push a second route.
    if (!navigation.isFocused()) return;
    const params = { lessonId: part.id };
    // A locked part is pushed, so that closing its Paywall returns to this lesson.
    navigation.dispatch(
      isLessonLocked(part, entitlementStatus)
        ? StackActions.push('Lesson', params)
        : StackActions.replace('Lesson', params),
    );
  }

  return (
    <View style={styles.footer}>
      <Card>
        <View style={styles.summary}>
          <IconTile icon={hasFinishedLines ? 'checkmark-circle' : 'flag-outline'} />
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
          {hasNewWords && (
            <Button
              label={`Review ${formatCount(newLemmaIds.length, 'new word')}`}
              icon="albums-outline"
              onPress={() => navigation.navigate('ReviewSession', { lemmaIds: newLemmaIds })}
              style={styles.action}
            />
          )}
          {nextPart ? (
            <Button
              label="Next part"
              icon="play-forward-outline"
              variant={hasNewWords ? 'secondary' : 'primary'}
              onPress={() => openNextPart(nextPart)}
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
