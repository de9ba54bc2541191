import { openURL } from 'expo-linking';
import { memo, type ReactElement } from 'react';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { useTranslation } from '@/src/i18n';
import { isOpenableUrl } from '@/src/utils/urls';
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
  const { t } = useTranslation();
  const { showToast } = useFeedback();

  /** Returns false, which tells the library not to open `url` itself. */
  function openLink(url: string): boolean {
    if (isOpenableUrl(url)) openURL(url).catch(() => showToast(t('common.noAppForLink'), 'danger'));
    else showToast(t('markdown.blockedLink'), 'danger');
    return false;
  }

  return (
    <MarkdownDisplay
      markdownit={markdownParser}
      rules={MARKDOWN_RULES}
      style={styles}
      mergeStyle={false}
      onLinkPress={openLink}
    >
      {markdown}
    </MarkdownDisplay>
  );
});
