import { memo, type ReactElement } from 'react';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';
import { useOpenLink } from '@/app/hooks/useOpenLink';
import { MARKDOWN_RULES } from './markdownRules';
import { useMarkdownStyles } from './markdownStyles';

const markdownParser = new MarkdownIt({ html: false, linkify: true });

/** Renders users' Markdown on a `surface` background, such as a `Card`. Raw HTML stays text. */
export const MarkdownView = memo(function MarkdownView({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  const styles = useMarkdownStyles();
  const openLink = useOpenLink();

  /** Returns false, which tells the library not to open `url` itself. */
  function handleLinkPress(url: string): boolean {
    openLink(url);
    return false;
  }

  return (
    <MarkdownDisplay
      markdownit={markdownParser}
      rules={MARKDOWN_RULES}
      style={styles}
      mergeStyle={false}
      onLinkPress={handleLinkPress}
    >
      {markdown}
    </MarkdownDisplay>
  );
});
