import type { ReactElement } from 'react';
import { ConnectionNotice } from '@/app/components/ConnectionNotice';
import type { RootStackScreenProps } from '@/app/navigation/types';
import { Screen } from '@/src/components/screen/Screen';
import { ScrollContent } from '@/src/components/screen/ScrollContent';
import { QueryView } from '@/src/components/states/QueryView';
import { Skeleton, SkeletonBlock } from '@/src/components/states/Skeleton';
import { RADII, SPACING } from '@/src/constants/theme';
import { useCurrentOrg } from '@/src/features/orgs/currentOrg';
import { useCurrentUser } from '@/src/features/profile/profile';
import { useTranslation } from '@/src/i18n';
import { useGetRedPacketQuery } from '@/src/services/api/generated';
import { ClaimList } from './components/ClaimList';
import { PacketCover } from './components/PacketCover';
import { usePacketOpening } from './usePacketOpening';

function CoverSkeleton(): ReactElement {
  return (
    <Skeleton style={{ padding: SPACING.lg }}>
      <SkeletonBlock height={400} radius={RADII.sheet} />
    </Skeleton>
  );
}

export function RedPacketScreen({ route }: RootStackScreenProps<'RedPacket'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const packetKey = { orgId: useCurrentOrg().id, redPacketId: route.params.redPacketId };
  const query = useGetRedPacketQuery(packetKey);
  const opening = usePacketOpening(packetKey);
  const isClaimable = query.data?.status === 'claimable';
  const showsClaims = !opening.isOpening && (!isClaimable || query.data?.senderId === user.id);

  return (
    <Screen title={t('redPackets.title')}>
      <QueryView query={query} skeleton={<CoverSkeleton />}>
        {(packet) => (
          <ScrollContent onRefresh={query.refetch}>
            {isClaimable && <ConnectionNotice />}
            <PacketCover packet={packet} opening={opening} />
            {showsClaims && <ClaimList packet={packet} />}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
