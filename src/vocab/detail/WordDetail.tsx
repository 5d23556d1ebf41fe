import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useSetting } from '@/settings/useSetting';
import { spacing } from '@/theme';

import type { SavedWord } from '../savedWord';
import { DefinitionCard } from './DefinitionCard';
import { HistoryCard } from './HistoryCard';
import { NoteEditor } from './NoteEditor';
import { SourceCard } from './SourceCard';
import { WordActions } from './WordActions';

interface WordDetailProps {
  word: SavedWord;
  layout: 'oneColumn' | 'twoColumns';
  onDeleted?: () => void;
}

export function WordDetail({ word, layout, onDeleted }: WordDetailProps): ReactNode {
  const textScale = useSetting('textScale');
  const scrollViewRef = useRef<ScrollView>(null);
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const [noteTop, setNoteTop] = useState(0);
  const [noteHeight, setNoteHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);

  // The keyboard shrinks the viewport, but iOS does not scroll a multiline input back into it.
  const noteScrollOffset = Math.max(0, noteTop + noteHeight + spacing.lg - viewportHeight);
  useEffect(() => {
    if (isNoteFocused) scrollViewRef.current?.scrollTo({ y: noteScrollOffset });
  }, [isNoteFocused, noteScrollOffset]);

  const columnStyle = [styles.column, layout === 'twoColumns' && styles.halfColumn];
  return (
    <ScreenScrollView
      ref={scrollViewRef}
      keyboardDismissMode="interactive"
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      contentContainerStyle={styles[layout]}
    >
      <View style={columnStyle}>
        <DefinitionCard word={word} scale={textScale} />
        <SourceCard word={word} scale={textScale} />
      </View>
      <View style={columnStyle} onLayout={({ nativeEvent }) => setNoteTop(nativeEvent.layout.y)}>
        <NoteEditor
          word={word}
          onFocusChange={setIsNoteFocused}
          onLayout={({ nativeEvent }) => setNoteHeight(nativeEvent.layout.height)}
        />
        <HistoryCard word={word} />
        <WordActions word={word} onDeleted={onDeleted} />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  oneColumn: { flexDirection: 'column' },
  twoColumns: { flexDirection: 'row' },
  column: { gap: spacing.lg },
  halfColumn: { flex: 1 },
});
