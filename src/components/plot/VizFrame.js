import { useState } from 'react';
import { Sentence } from '../math/index.js';
import { Card, Column, memoByValue, space } from '../ui/index.js';
import { Paced, Pacer } from './Paced.js';
import { DraggingContext } from './context.js';

const SUMMARY_BEATS = 4;

const SummarySentence = memoByValue(Sentence);

/** A picture in words: a message or a list of them, where false entries are skipped. */
export const Summary = memoByValue(function Summary({ summary }) {
  return (
    <Column testID="viz-summary" gap={space.xs}>
      {[summary]
        .flat()
        .filter(Boolean)
        .map((message, i) => (
          <SummarySentence key={i} message={message} />
        ))}
    </Column>
  );
});

/**
 * The card around a picture: its `testID`, a `title`, the Plot and controls as children, and the `summary`.
 * The summary comes last, so that its changing length moves no control, and is typeset less often during a drag.
 */
export function VizFrame({ testID, title, summary, children }) {
  const [dragging, setDragging] = useState(false);
  return (
    <Card testID={testID} title={title}>
      <Pacer dragging={dragging}>
        <DraggingContext value={setDragging}>{children}</DraggingContext>
        <Paced every={SUMMARY_BEATS}>
          <Summary summary={summary} />
        </Paced>
      </Pacer>
    </Card>
  );
}
