import { View } from 'react-native';
import { detectDirection } from '../../i18n/bidi';
import { useLanguage } from '../../i18n/useLanguage';
import type { AppTextProps } from './AppText';
import { AppText } from './AppText';

interface ParagraphsProps extends Pick<AppTextProps, 'variant' | 'tone'> {
  children: string;
}

/** A note that the user typed: each line takes its direction and alignment from its own content. */
export function Paragraphs({ children, ...textProps }: ParagraphsProps) {
  const interfaceDirection = useLanguage().direction;
  return (
    <View>
      {children.split(/\r?\n/).map((line, index) => {
        const direction = detectDirection(line) ?? interfaceDirection;
        // Android aligns by the layout direction. The space keeps a blank line's height.
        return (
          <AppText
            key={index}
            {...textProps}
            direction={direction}
            style={{ direction }}
          >
            {line || '\u00A0'}
          </AppText>
        );
      })}
    </View>
  );
}
