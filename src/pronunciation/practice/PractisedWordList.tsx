import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Romanisation } from '../Romanisation';
import { SpeakButton } from '../SpeakButton';
import { getSpokenSpelling } from '../spokenSpelling';
import { type Answer, isCorrect } from './practiceRules';
import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ThaiText } from '@/components/ThaiText';
import { spacing } from '@/theme';

/** Each word of a round once, marked wrong if any of its answers was. */
export function PractisedWordList({ answers }: { answers: Answer[] }): ReactNode {
  const words = [...new Set(answers.map((answer) => answer.word))];
  return (
    <ListCard>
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
            <View style={styles.word}>
              <ThaiText>{word.thai}</ThaiText>
              <Romanisation text={word.romanisation} />
            </View>
            <SpeakButton thai={getSpokenSpelling(word)} variant="plain" />
          </View>
        );
      })}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  word: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
