import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Avatar } from '@/src/components/Avatar';
import { Column, Row } from '@/src/components/Layout';
import { RowFrame } from '@/src/components/ListRow';
import { Typography } from '@/src/components/Typography';
import { useFormattedValues } from '@/src/features/approvals/useFormattedValues';
import { useTranslation } from '@/src/i18n';
import type { ApprovalRequest } from '@/src/services/api/generated';
import { RequestStateTag } from './RequestStateTag';

export function RequestRow({ request }: { request: ApprovalRequest }): ReactElement {
  const navigation = useRootNavigation();
  const { formatRecentTime } = useTranslation();
  const values = useFormattedValues(request);
  const amount = values.find(({ type }) => type === 'money');
  const subject =
    values.find(({ type }) => type === 'text') ?? values.find((value) => value !== amount);
  const summary = [amount?.text, subject?.text].filter(Boolean).join(' · ');

  return (
    <RowFrame
      leading={<Avatar person={request.requester} />}
      onPress={() => navigation.navigate('ApprovalRequest', { requestId: request.id })}
    >
      <Column isFlexible>
        <Row>
          <Typography weight="semibold" numberOfLines={1} style={styles.title}>
            {request.templateName}
          </Typography>
          <RequestStateTag state={request.canDecide ? 'ownTurn' : request.state} />
        </Row>
        {summary !== '' && (
          <Typography variant="secondary" numberOfLines={1}>
            {summary}
          </Typography>
        )}
        <Typography variant="secondary" color="secondaryText" numberOfLines={1}>
          {`${request.requester.displayName} · ${formatRecentTime(request.createdAt)}`}
        </Typography>
      </Column>
    </RowFrame>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
