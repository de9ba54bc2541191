import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { Column, Row } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { Typography } from '@/src/components/Typography';
import { summarizeValues } from '@/src/features/approvals/requestSummary';
import { useFormattedValues } from '@/src/features/approvals/useFormattedValues';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import { useTranslation } from '@/src/i18n';
import type { ApprovalRequest } from '@/src/services/api/generated';
import { getDisplayedState, RequestStateTag } from './RequestStateTag';

export function RequestRow({ request }: { request: ApprovalRequest }): ReactElement {
  const navigation = useRootNavigation();
  const { formatRecentTime } = useTranslation();
  const summary = summarizeValues(useFormattedValues(request));
  const hasLargeText = useHasLargeText();
  const lineCount = hasLargeText ? 2 : 1;

  return (
    <RowFrame
      leading={<Avatar person={request.requester} />}
      onPress={() => navigation.navigate('ApprovalRequest', { requestId: request.id })}
    >
      <Column isFlexible>
        <Row canWrap={hasLargeText} gap="xs">
          <Typography weight="semibold" numberOfLines={lineCount} style={styles.title}>
            {request.templateName}
          </Typography>
          <RequestStateTag state={request.canDecide ? 'ownTurn' : getDisplayedState(request)} />
        </Row>
        {summary !== '' && (
          <Typography variant="secondary" numberOfLines={lineCount}>
            {summary}
          </Typography>
        )}
        <Typography variant="secondary" color="secondaryText" numberOfLines={lineCount}>
          {`${request.requester.displayName} · ${formatRecentTime(request.createdAt)}`}
        </Typography>
      </Column>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
