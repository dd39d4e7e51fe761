import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from './Button';

interface ShowMoreButtonProps {
  isExpanded?: boolean;
  onPress: () => void;
}

/** The link below a long text that is shown in part. */
export function ShowMoreButton({
  isExpanded = false,
  onPress,
}: ShowMoreButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant="link"
      label={t(isExpanded ? 'ui.showLess' : 'ui.showMore')}
      onPress={onPress}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
