import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncTag } from '@/app/components/SyncTag';
import { useWriteActions } from '@/app/hooks/useWriteActions';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { Button } from '@/src/components/Button';
import { Card, SectionTitle } from '@/src/components/Card';
import { IconButton } from '@/src/components/IconButton';
import { useFeedback } from '@/src/components/overlays/FeedbackProvider';
import { Notice } from '@/src/components/states/Notice';
import { Tag } from '@/src/components/Tag';
import { TimelineItem } from '@/src/components/TimelineItem';
import { Typography } from '@/src/components/Typography';
import { SPACING } from '@/src/constants/theme';
import { deleteCustomerNote, useContactLog } from '@/src/features/customers/customerNotes';
import { useTranslation } from '@/src/i18n';
import type { Customer, CustomerNote } from '@/src/services/api/generated';

function NoteMenuButton({
  customer,
  note,
}: {
  customer: Customer;
  note: CustomerNote;
}): ReactElement {
  const navigation = useRootNavigation();
  const { t } = useTranslation();
  const { showActions } = useFeedback();
  const { confirmDeletion } = useWriteActions();

  function showMenu(): void {
    showActions({
      actions: [
        note.canEdit && {
          label: t('customers.log.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('CustomerNoteForm', { customer, note }),
        },
        {
          label: t('customers.log.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () =>
            confirmDeletion({
              title: t('customers.log.deleteTitle'),
              message: t('customers.log.deleteMessage'),
              deletion: deleteCustomerNote(customer.orgId, note),
            }),
        },
      ],
    });
  }

  return (
    <View style={styles.menuButton}>
      <IconButton
        icon="ellipsis-horizontal"
        size={18}
        label={t('customers.log.menu')}
        onPress={showMenu}
      />
    </View>
  );
}

export function ContactLog({ customer }: { customer: Customer }): ReactElement {
  const { t, formatDateTime } = useTranslation();
  const { notes, isIncomplete, refetch, fetchNextPage } = useContactLog(customer);

  return (
    <>
      <SectionTitle title={t('customers.log.title')} />
      <Card>
        {notes.length === 0 && (
          <Typography variant="secondary" color="secondaryText">
            {t('customers.log.empty')}
          </Typography>
        )}
        {notes.map((note, index) => (
          <TimelineItem
            key={note.id}
            person={note.user}
            caption={formatDateTime(note.at)}
            text={note.text}
            isLast={index === notes.length - 1}
            trailing={
              <>
                {note.outboxEntry ? (
                  <SyncTag entry={note.outboxEntry} />
                ) : (
                  <Tag
                    tone={index === 0 ? 'info' : 'neutral'}
                    label={t(`customers.log.kinds.${note.kind}`)}
                  />
                )}
                {note.canDelete && <NoteMenuButton customer={customer} note={note} />}
              </>
            }
          />
        ))}
        {fetchNextPage && (
          <Button variant="link" label={t('customers.log.loadEarlier')} onPress={fetchNextPage} />
        )}
        {isIncomplete && (
          <Notice
            tone="neutral"
            text={t('customers.log.incomplete')}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  menuButton: { marginHorizontal: -SPACING.sm, marginVertical: -SPACING.xs },
});
