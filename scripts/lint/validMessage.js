const { IntlMessageFormat } = require('intl-messageformat');

const LITERAL_ELEMENT_TYPE = 0;

/** The argument names of parsed ICU `elements`, including those inside plurals and selects. */
function listArgumentNames(elements) {
  return elements.flatMap(({ type, value, options = {} }) => [
    ...(type === LITERAL_ELEMENT_TYPE || value === undefined ? [] : [value]),
    ...Object.values(options).flatMap((option) => listArgumentNames(option.value)),
  ]);
}

module.exports = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      nonLiteralId: 'The id must be a string literal, so that it can be extracted.',
      invalidId: 'The id is not valid ICU MessageFormat: {{reason}}.',
      missingValue: 'The id uses "{{name}}", which is not among the values.',
      unusedValue: 'The id does not use "{{name}}". An apostrophe before a brace must be doubled.',
      moduleLevel: 't() at module level formats at import. Declare the text with msg().',
    },
  },

  create(context) {
    function checkValues(node, argumentNames) {
      const [id, values = { properties: [] }] = node.arguments;
      // The keys of a variable or a spread are unknown.
      if (!values.properties?.every(({ key }) => key)) return;
      const valueNames = values.properties.map(({ key }) => key.name);
      for (const name of new Set(argumentNames)) {
        if (valueNames.includes(name)) continue;
        context.report({ node: id, messageId: 'missingValue', data: { name } });
      }
      for (const name of valueNames) {
        if (argumentNames.includes(name)) continue;
        context.report({ node: values, messageId: 'unusedValue', data: { name } });
      }
    }

    return {
      'CallExpression[callee.name=/^(t|msg)$/]'(node) {
        const isInFunction = context.sourceCode.getScope(node).variableScope.type === 'function';
        if (node.callee.name === 't' && !isInFunction) {
          context.report({ node, messageId: 'moduleLevel' });
        }
        const [id] = node.arguments;
        if (typeof id?.value !== 'string') {
          context.report({ node, messageId: 'nonLiteralId' });
          return;
        }
        try {
          const message = new IntlMessageFormat(id.value, 'en', undefined, { ignoreTag: true });
          checkValues(node, listArgumentNames(message.getAst()));
        } catch (error) {
          context.report({ node: id, messageId: 'invalidId', data: { reason: error.message } });
        }
      },
    };
  },
};
