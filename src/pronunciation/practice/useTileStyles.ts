import { createThemedStyles, radii, spacing } from '@/theme';

/** A question's syllable tiles, before and after it is answered. */
export const useTileStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: 58,
    maxWidth: 128,
    minHeight: 116,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: colors.background,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  current: { backgroundColor: colors.tint, borderColor: colors.primary },
  wrong: { borderColor: colors.danger },
}));
