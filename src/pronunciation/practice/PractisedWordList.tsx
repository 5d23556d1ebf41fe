import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListColumns } from '@/components/ListColumns';
import { spacing } from '@/theme';
import { WordSummary } from '@/vocab/WordSummary';

import { type Answer, isCorrect } from './practiceRules';
import { SpeakButton } from '../SpeakButton';
import { getSpokenSpelling } from '../spokenSpelling';

/** Each word of a round once, marked wrong if any of its answers was. */
export function PractisedWordList({ answers }: { answers: Answer[] }): ReactNode {
  const words = [...new Set(answers.map((answer) => answer.word))];
  return (
    <ListColumns>
      {words.map((word, index) => {
        const hasMistake = answers.some((answer) => answer.word === word && !isCorrect(answer));
        return (
          <View key={index} style={styles.row}>
            <View accessible role="img" aria-label={hasMistake ? 'Wrong' : 'Correct'}>
              <Icon
                name={hasMistake ? 'close-circle' : 'checkmark-circle'}
                color={hasMistake ? 'danger' : 'text'}
              />
            </View>
            <WordSummary word={word} style={styles.word} />
            <SpeakButton thai={getSpokenSpelling(word)} variant="plain" />
          </View>
        );
      })}
    </ListColumns>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  word: { flex: 1 },
});
