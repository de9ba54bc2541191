import type { ReactElement } from 'react';
import { RADII } from '@/src/constants/theme';
import { createThemedStyles } from '@/src/hooks/useTheme';
import type { Attachment } from '@/src/services/api/generated';
import { AttachmentRow } from './AttachmentRow';

/** A record's attachments, inside a `Card`. */
export function AttachmentList({ attachments }: { attachments: Attachment[] }): ReactElement[] {
  const styles = useStyles();
  return attachments.map((attachment) => (
    <AttachmentRow
      key={attachment.id}
      attachment={attachment}
      siblings={attachments}
      style={styles.row}
    />
  ));
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: RADII.control, backgroundColor: colors.background },
}));
