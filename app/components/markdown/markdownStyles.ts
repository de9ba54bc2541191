import { Platform, type TextStyle } from 'react-native';
import { FONT_FAMILIES, RADII, SPACING, TEXT_STYLES } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';

const CODE_TEXT: TextStyle = {
  fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  fontSize: TEXT_STYLES.secondary.fontSize,
};
const MINOR_HEADING: TextStyle = { fontFamily: FONT_FAMILIES.semibold };

/** Keyed by the node types of react-native-markdown-display, which passes text styles down. */
export const useMarkdownStyles = createThemedStyles((colors) => {
  const codeBlock: TextStyle = {
    ...CODE_TEXT,
    lineHeight: TEXT_STYLES.secondary.lineHeight,
    padding: SPACING.md,
    borderRadius: RADII.tag,
    overflow: 'hidden',
    backgroundColor: colors.background,
  };
  const tableCell: TextStyle = { flex: 1, paddingHorizontal: 10, paddingVertical: SPACING.sm };

  return {
    body: { ...TEXT_STYLES.body, lineHeight: 25, gap: SPACING.md, color: colors.text },
    heading1: { ...TEXT_STYLES.title, fontSize: 22, lineHeight: 28 },
    heading2: TEXT_STYLES.title,
    heading3: TEXT_STYLES.header,
    heading4: MINOR_HEADING,
    heading5: MINOR_HEADING,
    heading6: MINOR_HEADING,
    paragraph: { gap: SPACING.xs },
    strong: { fontFamily: FONT_FAMILIES.bold },
    // The bundled font has no italic face, and iOS does not synthesize one.
    em: { fontFamily: 'System', fontStyle: 'italic' },
    link: { color: colors.link, textDecorationLine: 'underline' },
    blockquote: {
      gap: SPACING.sm,
      padding: SPACING.md,
      borderStartWidth: 3,
      borderColor: colors.link,
      backgroundColor: colors.linkTint,
    },
    bullet_list: { gap: SPACING.xs },
    ordered_list: { gap: SPACING.xs },
    code_inline: { ...CODE_TEXT, backgroundColor: colors.fill },
    code_block: codeBlock,
    fence: codeBlock,
    hr: { height: 1, marginVertical: SPACING.sm, backgroundColor: colors.fill },
    table: { ...TEXT_STYLES.secondary },
    thead: { fontFamily: FONT_FAMILIES.semibold, backgroundColor: colors.background },
    tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.fill },
    th: tableCell,
    td: tableCell,
  };
});
