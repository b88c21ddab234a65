import type { ExtractorType } from '@lingui/conf';
import ts from 'typescript';
import { MARKERS } from './markers';

/** Finds the marked sentences. Lingui's own extractor looks for its macros, which tsx cannot run. */
export const extractor: ExtractorType = {
  match: (filename) => /\.tsx?$/.test(filename),
  extract(filename, code, found) {
    const source = ts.createSourceFile(filename, code, ts.ScriptTarget.Latest);
    function visit(node: ts.Node): void {
      if (ts.isCallExpression(node) && MARKERS.includes(node.expression.getText(source))) {
        const [id] = node.arguments;
        if (id && ts.isStringLiteral(id)) {
          const { line } = source.getLineAndCharacterOfPosition(id.getStart(source));
          found({ id: id.text, origin: [filename, line + 1] });
        }
      }
      node.forEachChild(visit);
    }
    visit(source);
  },
};
