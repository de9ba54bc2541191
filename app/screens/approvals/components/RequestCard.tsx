import type { ReactElement } from 'react';
import { AttachmentList } from '@/app/components/media/AttachmentList';
import { Avatar } from '@/src/components/Avatar';
import { Card } from '@/src/components/Card';
import { DetailRow } from '@/src/components/DetailRow';
import { Column, Row } from '@/src/components/Layout';
import { Typography } from '@/src/components/Typography';
import { useFormattedValues } from '@/src/features/approvals/useFormattedValues';
import { useHasLargeText } from '@/src/hooks/useHasLargeText';
import type { ApprovalRequest } from '@/src/services/api/generated';
import { getDisplayedState, RequestStateTag } from './RequestStateTag';

function RequesterHeading({ request }: { request: ApprovalRequest }): ReactElement {
  const hasLargeText = useHasLargeText();
  const stateTag = <RequestStateTag state={getDisplayedState(request)} />;

  return (
    <Row gap="md">
      <Avatar person={request.requester} />
      <Column isFlexible>
        <Typography weight="semibold" numberOfLines={1}>
          {request.requester.displayName}
        </Typography>
        {Boolean(request.requesterPosition) && (
          <Typography variant="secondary" color="secondaryText" numberOfLines={1}>
            {request.requesterPosition}
          </Typography>
        )}
        {hasLargeText && <Row>{stateTag}</Row>}
      </Column>
      {!hasLargeText && stateTag}
    </Row>
  );
}

export function RequestCard({ request }: { request: ApprovalRequest }): ReactElement {
  const values = useFormattedValues(request);
  const amounts = values.filter(({ type }) => type === 'money');
  // With several amounts, each needs its label.
  const headline = amounts.length === 1 ? amounts[0] : undefined;
  const fileGroups = request.fields.flatMap(({ key, label }) => {
    const value = request.values[key];
    return Array.isArray(value) ? [{ key, label, attachments: value }] : [];
  });

  return (
    <Card>
      <RequesterHeading request={request} />
      {headline && (
        <Typography variant="display" isTabular aria-label={`${headline.label} ${headline.text}`}>
          {headline.text}
        </Typography>
      )}
      {values
        .filter((value) => value !== headline)
        .map(({ key, label, text }) => (
          <DetailRow key={key} label={label} value={text} />
        ))}
      {fileGroups.map(({ key, label, attachments }) => (
        <Column key={key} gap="sm">
          {fileGroups.length > 1 && (
            <Typography variant="secondary" color="secondaryText">
              {label}
            </Typography>
          )}
          <AttachmentList attachments={attachments} />
        </Column>
      ))}
    </Card>
  );
}
