import { layout } from '../../theme/layout';
import { targetSizes } from '../../theme/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

const ROW_COUNT = 4;

export function DetailSkeleton() {
  return (
    <Skeleton>
      <Card style={layout.stack}>
        <SkeletonBlock width="55%" height={18} />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="65%" />
      </Card>
      <SkeletonBlock width="30%" height={18} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} height={targetSizes.large} radius="md" />
      ))}
    </Skeleton>
  );
}
