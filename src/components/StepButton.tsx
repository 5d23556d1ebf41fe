import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { CHOICE_BUTTON_HEIGHT } from './ChoiceButton';
import { DoubleTapGuard } from './DoubleTapGuard';

interface StepButtonProps {
  label: string;
  onAdvance: () => void;
}

/** Advances an exercise. It alternates with a row of ChoiceButtons, so it has their height. */
export function StepButton({ label, onAdvance }: StepButtonProps): ReactNode {
  return (
    <DoubleTapGuard>
      <Button label={label} onPress={onAdvance} style={styles.button} />
    </DoubleTapGuard>
  );
}

const styles = StyleSheet.create({ button: { minHeight: CHOICE_BUTTON_HEIGHT } });
