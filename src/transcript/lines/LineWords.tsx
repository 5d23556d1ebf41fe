import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Lemma, Token, TranscriptLine } from '@/api/types';
import { ThaiText } from '@/components/ThaiText';
import { useShowToast } from '@/components/Toast';
import { spacing } from '@/theme';
import type { WordSource } from '@/vocab/saveWords';

import { groupTokens } from './tokenGroups';
import { Word } from './Word';

export interface LineWordsProps {
  line: TranscriptLine;
  lemmasById: ReadonlyMap<string | null, Lemma>;
  scale: number;
  onPressWord: (word: WordSource) => void;
}

/** A line's Thai as a wrapping row of pressable words. */
export const LineWords = memo(function LineWords({
  line,
  lemmasById,
  scale,
  onPressWord,
}: LineWordsProps): ReactNode {
  const showToast = useShowToast();

  function renderWord(text: string, token: Token): ReactNode {
    const lemma = lemmasById.get(token.lemmaId);
    const word = lemma && { line, token, lemma };
    const handlePress = word
      ? () => onPressWord(word)
      : () => showToast('This word isn’t in the dictionary. It may be a name.');
    return <Word text={text} label={token.text} word={word} scale={scale} onPress={handlePress} />;
  }

  return (
    <View style={styles.words}>
      {groupTokens(line.thai, line.tokens).map(({ text, word, endsPhrase }, index) => (
        // Index keys let a recycled row reuse its views.
        <View key={index} style={[styles.group, endsPhrase && styles.phraseEnd]}>
          {word ? (
            renderWord(text, word)
          ) : (
            <ThaiText scale={scale} style={styles.plainText}>
              {text}
            </ThaiText>
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 1 },
  group: { maxWidth: '100%' },
  phraseEnd: { paddingRight: spacing.sm },
  plainText: { paddingHorizontal: spacing.xs },
});
