import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRootNavigation } from '@/app/navigation/useRootNavigation';
import { OwnInvitationCards } from '@/app/screens/invitations/components/OwnInvitationCards';
import { OrgLogo } from '@/app/screens/orgs/components/OrgLogo';
import { Badge } from '@/src/components/Badge';
import { Button } from '@/src/components/Button';
import { RowGroup } from '@/src/components/Card';
import { Row } from '@/src/components/Layout';
import { ListRow } from '@/src/components/ListRow';
import type { OverlayProps } from '@/src/components/overlays/Overlay';
import { Sheet } from '@/src/components/overlays/Sheet';
import { SelectionMark } from '@/src/components/SelectionMark';
import { SPACING } from '@/src/constants/theme';
import { selectUnreadCounts } from '@/src/features/chat/useConversations';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { orgSelected } from '@/src/features/orgs/orgsSlice';
import { useTranslation } from '@/src/i18n';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';

export function OrgSwitcherSheet({ isVisible, onClose }: OverlayProps): ReactElement {
  const navigation = useRootNavigation();
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const currentOrg = useCurrentOrg();
  const orgs = useAppSelector((state) => state.orgs.orgs);
  const unreadCounts = useAppSelector(selectUnreadCounts);

  function selectOrg(orgId: string): void {
    onClose();
    dispatch(orgSelected(orgId));
  }

  function openScreen(name: 'CreateOrg' | 'JoinOrg'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('orgs.switcher.title')}>
      <RowGroup>
        {orgs?.map((org) => (
          <ListRow
            key={org.id}
            role="radio"
            aria-checked={org.id === currentOrg.id}
            leading={<OrgLogo type={org.type} logoUrl={org.logoUrl} />}
            title={org.name}
            subtitle={`${t(`orgs.types.${org.type}`)} · ${t(`members.roles.${org.role}`)}`}
            trailing={
              org.id === currentOrg.id ? (
                <SelectionMark isSelected />
              ) : (
                <Badge count={unreadCounts[org.id] ?? org.unreadCount} />
              )
            }
            onPress={() => selectOrg(org.id)}
          />
        ))}
      </RowGroup>
      <OwnInvitationCards onAccept={onClose} />
      <Row canWrap gap="md" style={styles.buttons}>
        <Button
          isFlexible
          variant="tinted"
          icon="add"
          label={t('common.create')}
          onPress={() => openScreen('CreateOrg')}
        />
        <Button
          isFlexible
          variant="tinted"
          icon="enter-outline"
          label={t('orgs.join.submit')}
          onPress={() => openScreen('JoinOrg')}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
