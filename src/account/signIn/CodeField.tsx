import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { createThemedStyles, radii, spacing } from '@/theme';

import { CODE_LENGTH, parseCodeInput } from './signInInput';

interface CodeFieldProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One invisible input over six boxes, so that autofill, paste and backspace work as usual. */
export function CodeField({ code, hasError, onChange }: CodeFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.activeBox,
              hasError && styles.invalidBox,
            ]}
          >
            <AppText variant="headline">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={(text) => onChange(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.tintStrong,
    borderRadius: radii.button,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  input: {
    // iOS sends no touches to a view whose opacity is below 0.01.
    opacity: 0.015,
    color: 'transparent',
    // With text this narrow, a tap anywhere puts the caret at its end.
    fontSize: 1,
    padding: 0,
  },
}));
