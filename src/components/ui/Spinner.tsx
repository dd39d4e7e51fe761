import { ActivityIndicator } from 'react-native';
import type { TextTone } from '../../theme/textTone';
import { getTextColor } from '../../theme/textTone';
import { useTheme } from '../../theme/useTheme';

/** Decorative: the text or busy control beside it says what is in progress. */
export function Spinner({ tone = 'primary' }: { tone?: TextTone }) {
  return (
    <ActivityIndicator aria-hidden color={getTextColor(useTheme(), tone)} />
  );
}
