import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { StyleCollection } from "react-native-css/native-internal";
import ts from "typescript";

const isCompiled = (name) => StyleCollection.styles(name).get().length > 0;

// Not counting a condition's own strings, such as "danger" in `tone === "danger" ? … : …`.
function isInClassAttribute(node) {
  const holder = ts.findAncestor(node, (up) => ts.isJsxAttribute(up) || ts.isBinaryExpression(up));
  return /className$/i.test(holder?.name?.text ?? "");
}

function classNamesIn(node) {
  const isText = ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node);
  if (!isText) return node.getChildren().flatMap(classNamesIn);
  const words = node.text.match(/\S+/g) ?? [];
  // Tables hold lists of classes too, away from any attribute.
  const isClassList =
    isInClassAttribute(node) ||
    words.some(
      (word) => /^(bg|text|type|border)-/.test(word) || (/-/.test(word) && isCompiled(word)),
    );
  return isClassList ? words : [];
}

/** Every class name that the app's source uses, whether or not the stylesheet knows it. */
export function usedClassNames() {
  const names = readdirSync("src", { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) => {
      const source = readFileSync(join("src", file), "utf8");
      return classNamesIn(ts.createSourceFile(file, source, ts.ScriptTarget.Latest, true));
    });
  return [...new Set(names)];
}
