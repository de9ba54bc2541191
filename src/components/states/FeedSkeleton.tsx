import type { ReactElement } from 'react';
import { RADII } from '@/src/constants/theme';
import { Card } from '../Card';
import { Column } from '../Layout';
import { Skeleton, SkeletonBlock } from './Skeleton';

/** The loading state of a list of cards with pictures. */
export function FeedSkeleton(): ReactElement {
  const card = (
    <Card>
      <SkeletonBlock width="45%" />
      <SkeletonBlock height={150} radius={RADII.control} />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="60%" />
    </Card>
  );
  return (
    <Skeleton>
      <Column gap="md">
        {card}
        {card}
      </Column>
    </Skeleton>
  );
}
