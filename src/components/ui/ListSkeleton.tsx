import { View } from 'react-native';
import { layout } from '../../theme/layout';
import { circleSizes } from '../../theme/tokens';
import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonBlock } from './SkeletonBlock';

interface ListSkeletonProps {
  /** `card` has three lines of text; `row` has an avatar and two. */
  shape?: 'card' | 'row';
  count?: number;
}

export function ListSkeleton({ shape = 'card', count = 4 }: ListSkeletonProps) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} style={layout.row}>
          {shape === 'row' && (
            <SkeletonBlock
              width={circleSizes.md}
              height={circleSizes.md}
              radius="pill"
            />
          )}
          <View style={[layout.fill, layout.stack]}>
            <SkeletonBlock width="60%" height={18} />
            <SkeletonBlock width="45%" />
            {shape === 'card' && <SkeletonBlock width="35%" />}
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
