// A Babel plugin that ships a translated catalog deflated. Hermes stores text with any accent in it at two bytes
// a character, so the 13 catalogs would otherwise be a third of the bytecode.
const { deflateRawSync } = require('node:zlib');

const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

module.exports = ({ template, types }) => ({
  visitor: {
    Program(program) {
      const exported = program.get('body').find((statement) => statement.isExportDefaultDeclaration());
      const json = JSON.stringify(exported.get('declaration').evaluate().value).replace(/[^ -~]/g, escaped);
      const packed = types.stringLiteral(deflateRawSync(json, { level: 9 }).toString('base64'));
      exported.replaceWithMultiple(
        template.statements.ast`import { unpack } from '../unpack.js'; export default unpack(${packed});`,
      );
    },
  },
});
