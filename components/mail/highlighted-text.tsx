import { Text as NativeText } from 'react-native';

import { makeStyles } from '@/lib/theme/make-styles';

const REGEXP_SYNTAX = /[.*+?^${}()|[\]\\]/g;

/** Marks each occurrence of `terms` in `text`, ignoring case. Render it inside a Text. */
export function HighlightedText({ text, terms = [] }: { text: string; terms?: readonly string[] }) {
  const styles = useStyles();
  const alternatives = terms
    .filter(Boolean)
    .sort((left, right) => right.length - left.length)
    .map((term) => term.replace(REGEXP_SYNTAX, '\\$&'));
  if (alternatives.length === 0) return text;

  // Splitting on a capturing group puts the matches at the odd indexes.
  return text.split(new RegExp(`(${alternatives.join('|')})`, 'i')).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={styles.match}>
        {part}
      </NativeText>
    ),
  );
}

const useStyles = makeStyles(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.warningTint },
}));
