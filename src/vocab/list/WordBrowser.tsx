import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAppSelector } from '@/store/hooks';
import { spacing, useIsWideWindow } from '@/theme';

import { WordDetail } from '../detail/WordDetail';
import type { SavedWord } from '../savedWord';
import { selectWord } from '../selectors';
import { NoMatchState } from './NoMatchState';
import { SearchControls } from './SearchControls';
import { useWordSearch } from './useWordSearch';
import { WordList } from './WordList';

/** The searchable list of saved words. A wide window shows the selected word beside it. */
export function WordBrowser(): ReactNode {
  const navigation = useNavigation();
  const isWideWindow = useIsWideWindow();
  const search = useWordSearch();
  const { matchingWords } = search;
  const [openedLemmaId, setOpenedLemmaId] = useState('');
  // Read from the store, so that an edit that ends the word's match does not close it.
  const openedWord = useAppSelector((state) => selectWord(state, openedLemmaId));
  const selectedWord = isWideWindow ? (openedWord ?? matchingWords[0]) : undefined;

  const openWord = useCallback(
    ({ lemmaId }: SavedWord) => {
      Keyboard.dismiss();
      setOpenedLemmaId(lemmaId);
      if (!isWideWindow) navigation.navigate('WordDetail', { lemmaId });
    },
    [isWideWindow, navigation],
  );

  return (
    <>
      <SearchControls search={search} />
      <View style={styles.panes}>
        <View style={[styles.pane, selectedWord && styles.listPane]}>
          {matchingWords.length === 0 ? (
            <NoMatchState search={search} />
          ) : (
            <WordList search={search} selectedWord={selectedWord} onOpenWord={openWord} />
          )}
        </View>
        {selectedWord && (
          <View style={styles.pane} onTouchStart={() => setOpenedLemmaId(selectedWord.lemmaId)}>
            <WordDetail key={selectedWord.lemmaId} word={selectedWord} layout="oneColumn" />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  // Both panes have the screen margin on each side, and share one between them.
  listPane: { marginRight: -spacing.lg, paddingTop: spacing.xs },
});
