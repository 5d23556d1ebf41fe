import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode, useState } from 'react';

import type { Lesson } from '@/api/types';
import { lessonCompleted, lineReached, selectResumePoint } from '@/catalog/progressSlice';
import { useLessons } from '@/catalog/useLessons';
import { Button } from '@/components/Button';
import type { LessonParams, RootScreenProps } from '@/navigation/routes';
import { useAppStore } from '@/store/hooks';
import { CONFIRM_SUBSCRIPTION_MESSAGE } from '@/subscription/messages';
import { Paywall } from '@/subscription/paywall/Paywall';
import { useLessonAccess } from '@/subscription/useLessonAccess';

import { LessonNotice, PendingLesson } from './lesson/LessonNotice';
import { LessonView } from './lesson/LessonView';
import { UnlistedLesson } from './lesson/UnlistedLesson';

interface UnlockedLessonProps {
  lesson: Lesson;
  startMs: number | undefined;
}

// Memoised, because LessonGate renders on every catalog and entitlement refresh.
const UnlockedLesson = memo(function UnlockedLesson({
  lesson,
  startMs,
}: UnlockedLessonProps): ReactNode {
  const store = useAppStore();
  const [resumePoint] = useState(() => selectResumePoint(store.getState(), lesson.id));
  return (
    <LessonView
      lesson={lesson}
      startMs={startMs ?? resumePoint?.startMs}
      onProgress={(progress) => store.dispatch(lineReached({ lessonId: lesson.id, ...progress }))}
      onComplete={() => store.dispatch(lessonCompleted(lesson.id))}
    />
  );
});

function LessonGate({ lessonId, startMs }: LessonParams): ReactNode {
  const navigation = useNavigation();
  const lesson = useLessons().lessons?.find(({ id }) => id === lessonId);
  const access = useLessonAccess({ isPreview: lesson?.isPreview ?? false });
  // Set once, so that no catalog or entitlement refresh disturbs a lesson that is being played.
  const [unlockedLesson, setUnlockedLesson] = useState<Lesson>();

  if (unlockedLesson) return <UnlockedLesson lesson={unlockedLesson} startMs={startMs} />;
  if (!lesson) return <UnlistedLesson />;
  switch (access) {
    case 'granted':
      setUnlockedLesson(lesson);
      return null;
    case 'checking':
      return <PendingLesson title={lesson.title} />;
    case 'needsSubscription':
      return <Paywall requestedLesson={lesson} />;
    case 'needsConnection':
      return (
        <LessonNotice
          title={lesson.title}
          icon="cloud-offline-outline"
          message={CONFIRM_SUBSCRIPTION_MESSAGE}
        >
          <Button
            label="Review saved words"
            onPress={() => navigation.navigate('Tabs', { screen: 'Review' }, { pop: true })}
          />
        </LessonNotice>
      );
  }
}

/** Every way into a lesson passes through this route and its access check. */
export function LessonScreen({ route }: RootScreenProps<'Lesson'>): ReactNode {
  const { lessonId, startMs } = route.params;
  // A link that arrives while a lesson is open changes the params of the same route.
  return <LessonGate key={`${lessonId}:${startMs}`} lessonId={lessonId} startMs={startMs} />;
}
