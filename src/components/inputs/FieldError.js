import { useEffect } from 'react';
import { StyleSheet, Text } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { announce } from '../../utils/platform/announce.js';
import { Sentence } from '../math/index.js';
import { AppText, Column, Directed, space, useTheme, useWording } from '../ui/index.js';

const CONTEXT_CHARACTERS = 14;
// Half-typed maths is often wrong for a moment, which is not worth an interruption.
const ANNOUNCE_AFTER_MS = 900;

const oneLine = (text) => text.replace(/\s/g, ' ');

function Excerpt({ text, position, length = 1 }) {
  const { colors } = useTheme();
  const start = Math.max(0, position - CONTEXT_CHARACTERS);
  const end = position + Math.min(length, CONTEXT_CHARACTERS);
  const label = useWording().text(msg('ui.calculator.errorPlace', { position: position + 1 }));
  return (
    <Directed accessible role="img" aria-label={label}>
      <AppText dir="ltr">
        {(start > 0 ? '…' : '') + oneLine(text.slice(start, position))}
        <Text testID="error-mark" style={[styles.mark, { color: colors.danger, backgroundColor: colors.dangerSoft }]}>
          {oneLine(text.slice(position, end))}
        </Text>
        {oneLine(text.substr(end, CONTEXT_CHARACTERS)) + (text.length > end + CONTEXT_CHARACTERS ? '…' : '')}
      </AppText>
    </Directed>
  );
}

/** The cause of an error from readInputs, and the place in `text` where it has one. An `unfinished` reason is only a hint. */
export function FieldError({ error: { reason, position, length }, text = '' }) {
  const spoken = useWording().spoken(reason);
  const { unfinished } = reason;
  useEffect(() => {
    if (unfinished) return undefined;
    const timer = setTimeout(announce, ANNOUNCE_AFTER_MS, spoken);
    return () => clearTimeout(timer);
  }, [spoken, unfinished]);
  if (unfinished) return <Sentence message={reason} variant="caption" />;
  return (
    <Column gap={space.xs} testID="error">
      <Sentence message={reason} variant="label" tone="danger" />
      {position < text.length && length !== text.length && <Excerpt text={text} position={position} length={length} />}
    </Column>
  );
}

const styles = StyleSheet.create({ mark: { fontWeight: '700', textDecorationLine: 'underline' } });
