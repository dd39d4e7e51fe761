import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Paragraphs } from '../ui/Paragraphs';

const PREVIEW_LENGTH = 160;
const PREVIEW_LINE_COUNT = 3;

function getPreview(description: string): string {
  const lines = description.split('\n', PREVIEW_LINE_COUNT).join('\n');
  return Array.from(lines).slice(0, PREVIEW_LENGTH).join('');
}

/** A long description starts collapsed, so that it does not push the visits out of reach. */
export function ProjectDescription({ description }: { description: string }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const preview = getPreview(description);
  const isLong = preview !== description;

  return (
    <View>
      <Paragraphs variant="detail" tone="secondary">
        {isLong && !isExpanded ? `${preview.trimEnd()}…` : description}
      </Paragraphs>
      {isLong && (
        <Button
          variant="link"
          label={t(
            isExpanded
              ? 'projects.detail.showLess'
              : 'projects.detail.showMore',
          )}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
