import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useMediaPicker } from '@/app/hooks/useMediaPicker';
import { Icon } from '@/src/components/Icon';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { MAX_BAR_FONT_SCALE, RADII, SIZES } from '@/src/constants/theme';
import {
  insertBlock,
  insertLink,
  toggleInlineMarker,
  toggleLinePrefix,
  type EditorState,
} from '@/src/features/markdown/markdownEditing';
import { createThemedStyles } from '@/src/hooks/useTheme';
import { useTranslation } from '@/src/i18n';

const MAX_PICKED_IMAGE_COUNT = 9;
const GLYPH_PROPS = { variant: 'header', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

export type TextTransform = (state: EditorState) => EditorState;

export function MarkdownToolbar({
  onEdit,
}: {
  onEdit: (transform: TextTransform) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const showMediaPicker = useMediaPicker();

  function applyMarker(marker: string): void {
    onEdit((state) => toggleInlineMarker(state, marker));
  }

  function applyPrefix(getPrefix: (lineIndex: number) => string): void {
    onEdit((state) => toggleLinePrefix(state, getPrefix));
  }

  function addBlock(block: string): void {
    onEdit((state) => insertBlock(state, block));
  }

  function pickImages(): void {
    showMediaPicker({
      maxCount: MAX_PICKED_IMAGE_COUNT,
      isPhotoOnly: true,
      onPick: (images) => addBlock(images.map(({ url }) => `![](${url})`).join('\n\n')),
    });
  }

  const tools = [
    {
      label: t('markdown.tools.heading'),
      glyph: <Typography {...GLYPH_PROPS}>H</Typography>,
      onPress: () => applyPrefix(() => '## '),
    },
    {
      label: t('markdown.tools.bold'),
      glyph: (
        <Typography {...GLYPH_PROPS} weight="bold">
          B
        </Typography>
      ),
      onPress: () => applyMarker('**'),
    },
    {
      label: t('markdown.tools.italic'),
      glyph: (
        <Typography {...GLYPH_PROPS} style={styles.italic}>
          I
        </Typography>
      ),
      onPress: () => applyMarker('*'),
    },
    {
      label: t('markdown.tools.image'),
      glyph: <Icon name="image-outline" color="text" />,
      onPress: pickImages,
    },
    {
      label: t('markdown.tools.link'),
      glyph: <Icon name="link" color="text" />,
      onPress: () => onEdit((state) => insertLink(state, t('markdown.tools.link'))),
    },
    {
      label: t('markdown.tools.bulletedList'),
      glyph: <Icon name="list" color="text" />,
      onPress: () => applyPrefix(() => '- '),
    },
    {
      label: t('markdown.tools.numberedList'),
      glyph: (
        <Typography {...GLYPH_PROPS} weight="medium">
          1.
        </Typography>
      ),
      onPress: () => applyPrefix((lineIndex) => `${lineIndex + 1}. `),
    },
    {
      label: t('markdown.tools.quote'),
      glyph: <Icon name="chatbox-outline" color="text" />,
      onPress: () => applyPrefix(() => '> '),
    },
    {
      label: t('markdown.tools.code'),
      glyph: <Icon name="code-slash" color="text" />,
      onPress: () => applyMarker('`'),
    },
    {
      label: t('markdown.tools.table'),
      glyph: <Icon name="grid-outline" color="text" />,
      onPress: () => addBlock('| A | B |\n| --- | --- |\n| 1 | 2 |'),
    },
  ];

  return (
    <ScrollView
      horizontal
      role="toolbar"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
    >
      {tools.map(({ label, glyph, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.tool}>
          {glyph}
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { flexGrow: 0, borderRadius: RADII.control, backgroundColor: colors.surface },
  tool: {
    minWidth: SIZES.control,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  italic: { fontFamily: 'System', fontStyle: 'italic' },
}));
