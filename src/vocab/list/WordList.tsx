import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing } from '@/theme';

import { DeleteWordDialog } from '../DeleteWordDialog';
import type { SavedWord } from '../savedWord';
import { useNow } from '../useNow';
import type { WordSearch } from './useWordSearch';
import { WordRow } from './WordRow';

interface WordListProps {
  search: WordSearch;
  selectedWord: SavedWord | undefined;
  onOpenWord: (word: SavedWord) => void;
}

export function WordList({ search, selectedWord, onOpenWord }: WordListProps): ReactNode {
  const { appliedQuery, matchingWords, statusFilter } = search;
  const now = useNow();
  const listRef = useRef<FlashListRef<SavedWord>>(null);
  const openSwipeableRef = useRef<SwipeableMethods>(null);
  const [wordToDelete, setWordToDelete] = useState<SavedWord | null>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [appliedQuery, statusFilter]);

  const replaceOpenSwipeable = useCallback((swipeable: SwipeableMethods | null) => {
    if (openSwipeableRef.current !== swipeable) openSwipeableRef.current?.close();
    openSwipeableRef.current = swipeable;
  }, []);

  return (
    <>
      <FlashList
        ref={listRef}
        data={matchingWords}
        keyExtractor={(word) => word.lemmaId}
        renderItem={({ item: word, index }) => (
          <WordRow
            word={word}
            now={now}
            isFirst={index === 0}
            isLast={index === matchingWords.length - 1}
            isSelected={word === selectedWord}
            onOpen={onOpenWord}
            onDelete={setWordToDelete}
            onSwipeStart={replaceOpenSwipeable}
          />
        )}
        // With the default, a newly saved word is inserted above the visible rows.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => replaceOpenSwipeable(null)}
        contentContainerStyle={styles.content}
      />
      {wordToDelete && (
        <DeleteWordDialog word={wordToDelete} onClose={() => setWordToDelete(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
