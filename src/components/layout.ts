import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/theme/tokens';

export const layout = StyleSheet.create({
  /** The centred content column, with the screen margin. */
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  fill: { flex: 1 },
  /**
   * Only inside a parent whose width does not come from its content. Otherwise a phone, unlike a
   * browser, stretches that parent to all the available height (Yoga's StretchFlexBasis erratum).
   */
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
});
