import { RuleTester } from 'eslint';

const ruleTester = new RuleTester({
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
});
const IMPORT = "import { msg, t } from '@/core/message';";

function createInvalidCase(code, messageId, output = null) {
  return { code: IMPORT + code, errors: [{ messageId }], output: output && IMPORT + output };
}

ruleTester.run('no-literal-text', require('../../../scripts/lint/noLiteralText'), {
  valid: [
    `${IMPORT} () => <Button label={t('Save')} variant="primary" />`,
    'throw new Error(`rowCount is ${rowCount}, expected 2`)',
    "const feature = { type: 'Point', isCurve: name === 'Curve' }",
  ],
  invalid: [
    createInvalidCase('() => <Text>Saved</Text>', 'literal', '() => <Text>{t("Saved")}</Text>'),
    createInvalidCase('() => <Field label="E" />', 'literal', '() => <Field label={t("E")} />'),
    createInvalidCase("const a = 'Try again'", 'literal', 'const a = msg("Try again")'),
    createInvalidCase('() => showToast(`${name} deleted`)', 'literal'),
    createInvalidCase("() => names.join(' and ')", 'literal'),
  ],
});

ruleTester.run('valid-message', require('../../../scripts/lint/validMessage'), {
  valid: ["msg('{count, plural, one {# of {name}} other {#}}', { count, name })"],
  invalid: [
    createInvalidCase('msg(id)', 'nonLiteralId'),
    createInvalidCase("msg('{count, plural, one {#}}', { count })", 'invalidId'),
    createInvalidCase("msg('{name}')", 'missingValue'),
    createInvalidCase(`msg("l'{name}", { name })`, 'unusedValue'),
    createInvalidCase("t('Save')", 'moduleLevel'),
  ],
});
