import { useWindowDimensions } from 'react-native';
import { useFontScale } from './useFontScale';

/** The window's width divided by the font scale: the room that there is for text. */
export function useScaledWidth(): number {
  return useWindowDimensions().width / useFontScale();
}
