import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { MessageCardProps } from '@/app/appFeature';
import { IconTile } from '@/src/components/IconTile';
import { Column, Row } from '@/src/components/Layout';
import { Touchable } from '@/src/components/Touchable';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { useTranslation } from '@/src/i18n';

const BASE_WIDTH = 260;
const COLLAPSED_LINE_COUNT = 10;
const COLLAPSED_LENGTH = 400;

export function NoteMessageCard({ message, onLongPress }: MessageCardProps): ReactElement {
  const { t } = useTranslation();
  const width = BASE_WIDTH * useWindowDimensions().fontScale;
  const { clientId, card, text } = message;
  // An id instead of a flag, because the list recycles this component for other messages.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const title = (card?.kind === 'note' && card.title) || t('notes.note');
  const isLong = text.length > COLLAPSED_LENGTH || text.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && expandedId !== clientId;

  return (
    <Touchable
      aria-expanded={isLong ? !isCollapsed : undefined}
      onPress={() => setExpandedId(isCollapsed ? clientId : null)}
      onLongPress={onLongPress}
      style={[styles.card, { width }]}
    >
      <Row>
        <IconTile icon="reader" color="indigo" size={32} />
        <Column isFlexible>
          <Typography weight="semibold">{title}</Typography>
        </Column>
      </Row>
      {text !== '' && (
        <Typography
          variant="secondary"
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        >
          {text}
        </Typography>
      )}
      {isLong && (
        <Typography variant="secondary" weight="semibold" color="link">
          {t(isCollapsed ? 'notes.showAll' : 'notes.showLess')}
        </Typography>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { maxWidth: '100%', gap: SPACING.sm, padding: SPACING.md },
});
