// A phone's bundle is one file, so there `import()` is a `require` that answers later.
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath }) {
      const [source] = parentPath.node.arguments;
      parentPath.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${source}))`,
      );
    },
  },
});
