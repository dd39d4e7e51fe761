import { Path } from '@shopify/react-native-skia';
import type { DerivedValue } from 'react-native-reanimated';

interface CanvasLineProps {
  path: string | DerivedValue<string>;
  color: string;
  width: number | DerivedValue<number>;
}

/** Shows a line as `drawLine` saves it. */
export function CanvasLine({ path, color, width }: CanvasLineProps) {
  return (
    <Path
      path={path}
      color={color}
      strokeWidth={width}
      style="stroke"
      strokeCap="round"
      strokeJoin="round"
    />
  );
}
