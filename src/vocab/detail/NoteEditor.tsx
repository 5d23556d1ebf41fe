import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { SectionLabel } from '@/components/SectionLabel';
import { TextField } from '@/components/TextField';
import { spacing } from '@/theme';

import { useNoteDraft } from './useNoteDraft';
import { MAX_NOTE_LENGTH, type SavedWord } from '../savedWord';

interface NoteEditorProps {
  word: SavedWord;
  onFocusChange: (isFocused: boolean) => void;
  onLayout: ViewProps['onLayout'];
}

export function NoteEditor({ word, onFocusChange, onLayout }: NoteEditorProps): ReactNode {
  const { text, changeText } = useNoteDraft(word);
  return (
    <View onLayout={onLayout} style={styles.editor}>
      <View style={styles.header}>
        <SectionLabel aria-hidden>Your note</SectionLabel>
        <AppText
          variant="caption"
          color={text.length < MAX_NOTE_LENGTH ? 'textMuted' : 'danger'}
          aria-label={`${text.length} of ${MAX_NOTE_LENGTH} characters`}
        >
          {text.length} / {MAX_NOTE_LENGTH}
        </AppText>
      </View>
      <TextField
        multiline
        isLabelHidden
        label="Your note"
        placeholder="Add a memory aid or your own example"
        value={text}
        onChangeText={changeText}
        maxLength={MAX_NOTE_LENGTH}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
        textAlignVertical="top"
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The maximum fits above the keyboard of a small phone; a longer note scrolls.
  input: { minHeight: 88, maxHeight: 160 },
});
