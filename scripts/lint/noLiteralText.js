/** Props, properties and variables whose value is shown to the user. */
const TEXT_NAME =
  /(label|title|message|hint|summary|caption|placeholder|detail|description|heading|^section)$/i;
/** A word beside a space, which keys, paths and identifiers do not have. */
const PROSE = /(^|[\s(])[A-Za-z][a-z]+[.,:;]?\s|\s\(?[A-Za-z][a-z]+\b/;
const CAPITALIZED_WORD = /^[A-Z][a-z]+(-[a-z]+)*[.…?]?$/;
/** Calls whose arguments are for programmers, or are matched against other text. */
const EXEMPT_CALLEE =
  /^((Range|Type)?Error|RegExp|super|requireValue|console\.\w+)$|\.(includes|startsWith|endsWith|has|fail)$/;
/** Properties that hold keywords, or the typed input of a worked example. */
const DATA_NAME = /^(type|texts|fontFamily|enterKeyHint)$/;
const IDENTIFIER = /^[a-z]\w*$/;
const HEX_COLOR = /^#[\da-f]+$/i;
const MESSAGE_CALLEE = /^(t|msg)$/;
/** Nodes that pass the value of a child on to their parent. */
const TRANSPARENT_TYPES = new Set([
  'ArrayExpression',
  'ConditionalExpression',
  'JSXExpressionContainer',
  'LogicalExpression',
  'TemplateLiteral',
  'TSAsExpression',
]);
const KEYWORD_PARENT_TYPE = /^(Import|Export|TSLiteralType|TSModule|SwitchCase)/;

function getOwner({ parent }) {
  return TRANSPARENT_TYPES.has(parent.type) ? getOwner(parent) : parent;
}

function getName(node) {
  if (node.type === 'JSXAttribute') return node.name.name;
  if (node.type === 'Property') return node.key.name ?? '';
  return (node.type === 'VariableDeclarator' && node.id.name) || '';
}

function isExempt(node, sourceCode) {
  const { parent } = node;
  if (KEYWORD_PARENT_TYPE.test(parent.type) || parent.key === node) return true;
  if (parent.type === 'BinaryExpression' && parent.operator !== '+') return true;
  if (parent.arguments?.[0] === node && MESSAGE_CALLEE.test(parent.callee.name)) return true;
  return sourceCode
    .getAncestors(node)
    .some((ancestor) =>
      ancestor.callee
        ? ancestor.callee.range[1] <= node.range[0] &&
          EXEMPT_CALLEE.test(sourceCode.getText(ancestor.callee))
        : ancestor.type !== 'VariableDeclarator' && DATA_NAME.test(getName(ancestor)),
    );
}

module.exports = {
  meta: {
    type: 'problem',
    fixable: 'code',
    schema: [
      {
        type: 'object',
        properties: {
          // Accepts single words, such as the element names of a file format.
          allowsKeywords: { type: 'boolean' },
          // Fixes with `msg` inside functions too, for layers whose text is stored.
          isStored: { type: 'boolean' },
        },
      },
    ],
    messages: {
      literal: 'Write interface text as one whole message, with t() or msg() from core/message.',
      missingImport: 'Import {{name}} from core/message.',
    },
  },

  create(context) {
    const { sourceCode } = context;
    const [{ allowsKeywords = false, isStored = false } = {}] = context.options;

    function isInterfaceText(node, text) {
      if (!/\p{L}/u.test(text) || HEX_COLOR.test(text)) return false;
      const owner = getOwner(node);
      return (
        /^JSX(Element|Fragment)$/.test(owner.type) ||
        (TEXT_NAME.test(getName(owner)) && !IDENTIFIER.test(text)) ||
        PROSE.test(text) ||
        (!allowsKeywords && CAPITALIZED_WORD.test(text))
      );
    }

    /** Null for a fragment of a sentence, and for text that needs values or ICU quoting. */
    function wrapText(fixer, node, text) {
      const { parent } = node;
      const isJsxText = node.type === 'JSXText';
      const isFragment = isJsxText
        ? parent.children.length > 1
        : text !== text.trim() || /^(TemplateLiteral|BinaryExpression)$/.test(parent.type);
      if (isFragment || /^[a-z]|[{}]|''/.test(text)) return null;
      const isInFunction = sourceCode.getScope(node).variableScope.type === 'function';
      const call = `${isInFunction && !isStored ? 't' : 'msg'}(${JSON.stringify(text)})`;
      return fixer.replaceText(
        node,
        isJsxText || parent.type === 'JSXAttribute' ? `{${call}}` : call,
      );
    }

    function checkText(node, text) {
      if (!isInterfaceText(node, text) || isExempt(node, sourceCode)) return;
      context.report({ node, messageId: 'literal', fix: (fixer) => wrapText(fixer, node, text) });
    }

    return {
      Literal: (node) => typeof node.value === 'string' && checkText(node, node.value),
      TemplateLiteral: (node) =>
        checkText(node, node.quasis.map(({ value }) => value.cooked).join('{}')),
      JSXText: (node) => checkText(node, node.value.trim().replace(/\s*\n\s*/g, ' ')),
      // A separate fix: one that also added the import would overlap every other fix in the file.
      'Program:exit'() {
        for (const name of ['t', 'msg']) {
          const { through } = sourceCode.scopeManager.globalScope;
          const reference = through.find(({ identifier }) => identifier.name === name);
          if (!reference) continue;
          context.report({
            node: reference.identifier,
            messageId: 'missingImport',
            data: { name },
            fix: (fixer) =>
              fixer.insertTextBeforeRange([0, 0], `import { ${name} } from '@/core/message';\n`),
          });
        }
      },
    };
  },
};
