import { Platform } from 'react-native';
import { createStyles } from '../../../theme/createStyles';
import { ITALIC_FONT_FAMILIES } from '../../../theme/italicFonts';
import { RADII } from '../../../theme/radii';
import { SPACING } from '../../../theme/spacing';
import { FONT_FAMILIES } from '../../../theme/typography';

const MONOSPACE_FONT_FAMILY = Platform.select({ ios: 'Menlo', default: 'monospace' });

export const useMarkdownStyles = createStyles(({ colors, fontScale }) => ({
  blocks: { gap: SPACING.lg },
  paragraph: { gap: SPACING.md },
  prose: { lineHeight: 26 },
  heading: { marginTop: SPACING.sm, marginBottom: -SPACING.sm },
  bold: { fontFamily: FONT_FAMILIES.semibold, color: colors.text },
  italic: { fontFamily: ITALIC_FONT_FAMILIES.regular },
  boldItalic: { fontFamily: ITALIC_FONT_FAMILIES.semibold },
  link: { color: colors.primary, textDecorationLine: 'underline' },
  linkEmphasis: { color: colors.primary },
  strikethrough: { textDecorationLine: 'line-through' },
  quote: {
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surfaceMuted,
    borderLeftWidth: 3,
    borderLeftColor: colors.brand,
    borderTopRightRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  list: { gap: SPACING.sm },
  listItem: { flexDirection: 'row', gap: 6 },
  listMarker: { minWidth: 18 * fontScale, lineHeight: 26 },
  listContent: { flex: 1, gap: SPACING.sm },
  rule: { height: 1, marginVertical: SPACING.sm, backgroundColor: colors.track },
  inlineCode: {
    fontFamily: MONOSPACE_FONT_FAMILY,
    fontSize: 14 * fontScale,
    color: colors.text,
    backgroundColor: colors.track,
  },
  codeBlock: { flexGrow: 0, backgroundColor: colors.surfaceMuted, borderRadius: RADII.card },
  code: { padding: SPACING.md, fontFamily: MONOSPACE_FONT_FAMILY },
  table: { flexGrow: 0, borderWidth: 1, borderColor: colors.track, borderRadius: RADII.card },
  tableContent: { flexGrow: 1, flexDirection: 'column' },
  tableHead: { backgroundColor: colors.surfaceMuted },
  tableRow: { flexDirection: 'row' },
  tableBodyRow: { borderTopWidth: 1, borderTopColor: colors.track },
  tableCell: { flexGrow: 1, paddingVertical: 10, paddingHorizontal: SPACING.md },
}));

export type MarkdownStyles = ReturnType<typeof useMarkdownStyles>;
