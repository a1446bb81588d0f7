export { MathGlyphs, MathSvg } from './MathGlyphs.js';
export { MathLabel, MathView } from './MathView.js';
export { Sentence } from './Sentence.js';
export { Content } from './Content.js';
