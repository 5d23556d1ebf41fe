import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PaneSheet } from '@/components/PaneSheet';
import { usePlayback } from '@/player/PlaybackContext';
import { SourceLine } from '@/pronunciation/SourceLine';
import { ToneTiles } from '@/pronunciation/ToneTiles';
import { WordHeading } from '@/pronunciation/WordHeading';
import { useSetting } from '@/settings/useSetting';
import { MIN_TOUCH_TARGET, spacing } from '@/theme';
import { Definition } from '@/vocab/Definition';
import type { WordSource } from '@/vocab/saveWords';

import { DictionaryResult } from './DictionaryResult';
import { SaveButton } from './SaveButton';
import { orderSenses } from './senses';
import { SheetSection } from './SheetSection';
import { useDictionaryEntry } from './useDictionaryEntry';
import { selectIsEnglishHidden } from '../transcriptSlice';
import { useTranscriptSelector } from '../TranscriptStore';

const FIXED_CONTENT_HEIGHT = 190;
const SCALED_CONTENT_HEIGHT = 250;
// In a shorter pane, smaller headings keep the meaning in view.
const MIN_REGULAR_PANE_HEIGHT = 400;

interface WordSheetProps {
  word: WordSource;
  paneHeight: number;
  onClose: () => void;
}

export function WordSheet({ word, paneHeight, onClose }: WordSheetProps): ReactNode {
  const { line, token, lemma } = word;
  const scale = useSetting('textScale');
  const { suspendPlayback } = usePlayback();
  const isEnglishHidden = useTranscriptSelector((state) =>
    selectIsEnglishHidden(state, line.index),
  );
  const entryQuery = useDictionaryEntry(lemma.id);
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const isCompact = paneHeight < MIN_REGULAR_PANE_HEIGHT;

  function scrollToResult({ nativeEvent }: LayoutChangeEvent): void {
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.md });
  }

  const footer = (
    <>
      {!entryQuery.data && (
        <Button
          label="More definitions"
          variant="secondary"
          disabled={entryQuery.isFetching}
          onPress={() => void entryQuery.refetch()}
          style={[styles.shrinkable, isCompact && styles.compactButton]}
        />
      )}
      <SaveButton word={word} style={[styles.saveButton, isCompact && styles.compactButton]} />
    </>
  );

  return (
    <PaneSheet
      label="Word"
      maxHeight={FIXED_CONTENT_HEIGHT + SCALED_CONTENT_HEIGHT * scale}
      paneHeight={paneHeight}
      header={
        <WordHeading
          word={lemma}
          scale={scale}
          isCompact={isCompact}
          onBeforeSpeak={suspendPlayback}
        />
      }
      footer={footer}
      scrollViewRef={scrollViewRef}
      onClose={onClose}
    >
      <Definition
        senses={orderSenses(lemma, token.meaningIndex)}
        scale={scale}
        isCompact={isCompact}
      />
      <ToneTiles romanisation={lemma.romanisation} scale={scale} />
      <SheetSection label="From this line">
        <SourceLine
          thai={line.thai}
          english={isEnglishHidden ? '' : line.english}
          startChar={token.startChar}
          endChar={token.endChar}
          scale={scale}
          onBeforeSpeak={suspendPlayback}
        />
      </SheetSection>
      {(entryQuery.isFetching || entryQuery.isFetched) && (
        <View onLayout={scrollToResult}>
          <DictionaryResult query={entryQuery} scale={scale} />
        </View>
      )}
    </PaneSheet>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  saveButton: { flexGrow: 1 },
  compactButton: { minHeight: MIN_TOUCH_TARGET },
});
