import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

import { SYSTEM_FONT_STYLE } from './app-text';

export const useFieldStyles = createThemedStyles((palette) => ({
  field: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADII.control,
    backgroundColor: palette.card,
  },
  focusedBox: { borderColor: palette.accent, boxShadow: `0 0 0 1px ${palette.accent}` },
  invalidBox: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  // The box shows the focus, so the input draws no outline of its own.
  input: {
    ...SYSTEM_FONT_STYLE,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 0,
    fontSize: 16,
    color: palette.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { paddingVertical: SPACING.md },
}));
