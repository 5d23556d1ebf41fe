import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import type { RootScreenProps } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { useIsWideWindow } from '@/theme';
import { WordDetail } from '@/vocab/detail/WordDetail';
import { selectWord } from '@/vocab/selectors';
import { VocabGate } from '@/vocab/VocabGate';

export function WordDetailScreen({ navigation, route }: RootScreenProps<'WordDetail'>): ReactNode {
  const word = useAppSelector((state) => selectWord(state, route.params.lemmaId));
  const layout = useIsWideWindow() ? 'twoColumns' : 'oneColumn';

  function openVocab(): void {
    navigation.popTo('Tabs', { screen: 'Vocab' });
  }

  return (
    <Screen>
      <StackHeader title="Saved word" />
      <VocabGate>
        {word ? (
          <WordDetail key={word.lemmaId} word={word} layout={layout} onDeleted={openVocab} />
        ) : (
          <EmptyState icon="bookmark-outline" message="This word is not among your saved words.">
            <Button label="Open Vocab" onPress={openVocab} />
          </EmptyState>
        )}
      </VocabGate>
    </Screen>
  );
}
