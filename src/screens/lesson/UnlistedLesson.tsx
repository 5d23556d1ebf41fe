import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LessonNotice, PendingLesson } from './LessonNotice';
import { useLessons } from '@/catalog/useLessons';
import { Button } from '@/components/Button';

const TITLE = 'Lesson';

/** A lesson that the catalog lacks. A refresh tells a withdrawn lesson from a newly published one. */
export function UnlistedLesson(): ReactNode {
  const navigation = useNavigation();
  const { refreshStatus, refreshLessons } = useLessons({ maxAgeMs: 0 });

  if (refreshStatus === 'loading') return <PendingLesson title={TITLE} />;
  if (refreshStatus === 'failed') {
    return (
      <LessonNotice
        title={TITLE}
        icon="cloud-offline-outline"
        message="Connect to the internet to load this lesson"
      >
        <Button label="Retry" onPress={refreshLessons} />
      </LessonNotice>
    );
  }
  return (
    <LessonNotice
      title={TITLE}
      icon="archive-outline"
      message="This lesson is no longer available. Words you saved from it are still in Vocab."
    >
      <Button
        label="Back to lessons"
        onPress={() => navigation.navigate('Tabs', { screen: 'Lessons' }, { pop: true })}
      />
    </LessonNotice>
  );
}
