import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/Button';
import { useShowToast } from '@/components/Toast';
import { useAppSelector } from '@/store/hooks';
import type { WordSource } from '@/vocab/saveWords';
import { selectIsLemmaSaved } from '@/vocab/selectors';

import { useSaveWords } from '../useSaveWords';

interface SaveButtonProps {
  word: WordSource;
  style: StyleProp<ViewStyle>;
}

export function SaveButton({ word, style }: SaveButtonProps): ReactNode {
  const showToast = useShowToast();
  const saveWords = useSaveWords();
  const isSaved = useAppSelector((state) => selectIsLemmaSaved(state, word.lemma.id));
  return isSaved ? (
    <Button
      label="Saved ✓"
      variant="secondary"
      onPress={() => showToast('Already saved')}
      style={style}
    />
  ) : (
    <Button label="Save" icon="bookmark-outline" onPress={() => saveWords([word])} style={style} />
  );
}
