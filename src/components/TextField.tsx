import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { BUTTON_HEIGHT, createThemedStyles, radii, spacing, typography, useColors } from '@/theme';

import { MAX_SYSTEM_SCALE } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineAlert } from './InlineAlert';
import { SectionLabel } from './SectionLabel';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search box. */
  isLabelHidden?: boolean;
  icon?: IconName;
  error?: string;
  /** A control at the end of the field. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  error,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = error !== undefined;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <SectionLabel aria-hidden>{label}</SectionLabel>}
      <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
        {icon && <Icon name={icon} size={18} color="textMuted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_SYSTEM_SCALE}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {accessory}
      </View>
      {hasError && <InlineAlert message={error} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.sm },
  frame: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    // No lineHeight: on iOS it moves a single-line input's text off centre.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
