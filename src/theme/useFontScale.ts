import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './tokens';

/** The factor by which the app's text is drawn: the system's, up to `MAX_FONT_SCALE`. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
