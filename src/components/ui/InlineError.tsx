import { View } from 'react-native';
import { IconText } from './IconText';
import { useAnnouncement } from './useAnnouncement';

/** An error beside the control that caused it. Renders nothing without a `message`. */
export function InlineError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite">
      <IconText icon="alert-circle" tone="danger">
        {message}
      </IconText>
    </View>
  );
}
