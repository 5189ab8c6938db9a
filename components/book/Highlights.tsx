import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { createStyleSheets, useStyles } from '@/hooks/use-styles';
import type { TextSpan } from '@/lib/book/book-package';
import { splitText } from '@/lib/reading/text-segments';

interface HighlightsProps {
  text: string;
  spans: readonly TextSpan[];
  textOffset?: number;
}

/** The content of an `AppText`: `text` with its `spans` highlighted. */
export function Highlights({ text, spans, textOffset }: HighlightsProps): ReactNode {
  const styles = useStyles(styleSheets);
  return splitText(text, spans, textOffset).map((segment) =>
    segment.span ? (
      <Text key={segment.span.start} style={styles.highlight}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styleSheets = createStyleSheets((colors) => ({
  highlight: { color: colors.accentText, backgroundColor: colors.highlight },
}));
