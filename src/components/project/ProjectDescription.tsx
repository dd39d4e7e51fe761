import { useState } from 'react';
import { View } from 'react-native';
import { Paragraphs } from '../ui/Paragraphs';
import { ShowMoreButton } from '../ui/ShowMoreButton';

const PREVIEW_LENGTH = 160;
const PREVIEW_LINE_COUNT = 3;

function getPreview(description: string): string {
  const lines = description.split('\n', PREVIEW_LINE_COUNT).join('\n');
  return Array.from(lines).slice(0, PREVIEW_LENGTH).join('');
}

/** A long description starts collapsed, so that it does not push the visits out of reach. */
export function ProjectDescription({ description }: { description: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const preview = getPreview(description);
  const isLong = preview !== description;

  return (
    <View>
      <Paragraphs variant="detail" tone="secondary">
        {isLong && !isExpanded ? `${preview.trimEnd()}…` : description}
      </Paragraphs>
      {isLong && (
        <ShowMoreButton
          isExpanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
