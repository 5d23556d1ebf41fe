import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionLabel } from '@/components/SectionLabel';
import { SourceLine } from '@/pronunciation/SourceLine';

import type { SavedWord } from '../savedWord';

export function SourceCard({ word, scale }: { word: SavedWord; scale: number }): ReactNode {
  const navigation = useNavigation();
  const { startMs, ...line } = word.sourceLine;
  return (
    <Card>
      <SectionLabel role="heading">Where you found it</SectionLabel>
      <SourceLine {...line} scale={scale} />
      <Button
        label="Open in lesson"
        icon="play-circle-outline"
        variant="secondary"
        onPress={() => navigation.navigate('Lesson', { lessonId: word.sourceLessonId, startMs })}
      />
    </Card>
  );
}
