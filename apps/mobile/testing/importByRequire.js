/** A Babel plugin. Metro handles `import()` in the app, and Jest has nothing that does. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [path] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${path}))`);
    },
  },
});
