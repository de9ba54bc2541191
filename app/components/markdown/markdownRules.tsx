import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { hasParents, type ASTNode, type RenderRules } from 'react-native-markdown-display';
import { Column } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { MarkdownImage } from './MarkdownImage';

const MIN_COLUMN_WIDTH = 96;
const COLUMN_ALIGNMENTS = ['center', 'right'] as const;

function renderHeading(node: ASTNode, children: ReactNode[]): ReactElement {
  return (
    <View key={node.key} accessible role="heading" style={node.index > 0 && styles.heading}>
      {children}
    </View>
  );
}

/** The library's own rule draws bullets for a numbered list that is nested in a bulleted one. */
function renderListItem(node: ASTNode, children: ReactNode[], [list]: ASTNode[]): ReactElement {
  const itemNumber = Number(list?.attributes.start ?? 1) + node.index;
  return (
    <View key={node.key} style={styles.listItem}>
      <Typography color="secondaryText" weight="medium" isTabular style={styles.listMarker}>
        {list?.type === 'ordered_list' ? `${itemNumber}.` : '•'}
      </Typography>
      <Column isFlexible gap="xs">
        {children}
      </Column>
    </View>
  );
}

function MarkdownTable({ node, children }: { node: ASTNode; children: ReactNode }): ReactElement {
  const headerRow = node.children[0]?.children[0];
  const columnWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  const width = (headerRow?.children.length ?? 1) * columnWidth;
  return (
    <ScrollView horizontal contentContainerStyle={styles.growing}>
      <View style={[styles.growing, { width }]}>{children}</View>
    </ScrollView>
  );
}

/** Applies a table column's alignment, which has no effect on nested text. */
function renderTextGroup(node: ASTNode, children: ReactNode[], [parent]: ASTNode[]): ReactElement {
  const textAlign = COLUMN_ALIGNMENTS.find(
    (alignment) => parent?.attributes?.style === `text-align:${alignment}`,
  );
  return (
    <Text key={node.key} style={{ textAlign }}>
      {children}
    </Text>
  );
}

export const MARKDOWN_RULES: RenderRules = {
  heading1: renderHeading,
  heading2: renderHeading,
  heading3: renderHeading,
  heading4: renderHeading,
  heading5: renderHeading,
  heading6: renderHeading,
  list_item: renderListItem,
  table: (node, children) => (
    <MarkdownTable key={node.key} node={node}>
      {children}
    </MarkdownTable>
  ),
  textgroup: renderTextGroup,
  image: ({ key, attributes }, _children, parents) => (
    <MarkdownImage
      key={key}
      url={attributes.src}
      alt={attributes.alt}
      isInLink={hasParents(parents, 'blocklink')}
    />
  ),
  link: ({ key, attributes }, children, _parents, _styles, onLinkPress) => (
    <Text key={key} role="link" onPress={() => onLinkPress?.(attributes.href)}>
      {children}
    </Text>
  ),
  blocklink: ({ key, attributes }, children, _parents, _styles, onLinkPress) => (
    <Touchable key={key} role="link" onPress={() => onLinkPress?.(attributes.href)}>
      {children}
    </Touchable>
  ),
};

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.sm },
  listItem: { flexDirection: 'row', gap: SPACING.xs },
  listMarker: { minWidth: 20, paddingTop: 1.5 },
  growing: { flexGrow: 1 },
});
