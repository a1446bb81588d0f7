import { isNode } from '../../utils/expr/written.js';
import { MathView } from './MathView.js';
import { Sentence } from './Sentence.js';

/** A written tree or a message, whichever it is given. */
export const Content = ({ content, size }) =>
  isNode(content) ? <MathView tree={content} size={size} /> : <Sentence message={content} />;
