import { type DxfEntity, getText, GROUP } from './entities';

type ExtendedKey = 'name' | 'code' | 'elevation' | 'system' | 'annotates';

const EXTENDED_KEY = /^(name|code|elevation|system|annotates)=/;
const SYMBOLS: Partial<Record<string, string>> = { c: 'Ø', d: '°', p: '±', '%': '%' };
const WHITESPACE: Partial<Record<string, string>> = { P: '\n', '~': ' ' };
const STRING_ESCAPE = /\\U\+([0-9A-Fa-f]{4})|\^([ @-_])/g;
/** An argument's length is bounded, so that commands without a terminator take linear time. */
const MTEXT_MARKUP =
  /\\([\\{}])|\\S([^;]{0,80});|\\[ACFHQTWcfp][^;\\]{0,400};|\\([P~])|\\[LlOoKk]|[{}]/g;

/** Decodes `\U+00D8`, and caret escapes: `^J` is a line feed and `^ ` a caret. */
export function decodeString(text: string): string {
  return text
    .replace(STRING_ESCAPE, (_, hex: string | undefined, letter: string) => {
      if (hex) return String.fromCharCode(parseInt(hex, 16));
      return letter === ' ' ? '^' : String.fromCharCode(letter.charCodeAt(0) - 64);
    })
    .trim();
}

/** The plain text of a TEXT, MTEXT or ATTRIB entity. */
export function readEntityText(entity: DxfEntity): string {
  let text = getText(entity, GROUP.text);
  if (entity.type === 'MTEXT') {
    const chunks = entity.values.filter((_, index) => entity.codes[index] === GROUP.textChunk);
    text = (chunks.join('') + text).replace(
      MTEXT_MARKUP,
      (_, literal?: string, fraction?: string, space?: string) =>
        literal ?? fraction?.replace(/[#^] ?/, '/') ?? WHITESPACE[space ?? ''] ?? '',
    );
  }
  return decodeString(
    text.replace(/%%([cdpuo%])/gi, (_, letter: string) => SYMBOLS[letter.toLowerCase()] ?? ''),
  );
}

/** The `key=value` strings of the extended data that this app writes. */
export function readExtendedData({
  codes,
  values,
}: DxfEntity): Partial<Record<ExtendedKey, string>> {
  const data: Partial<Record<ExtendedKey, string>> = {};
  for (let index = codes.indexOf(GROUP.extendedText); index >= 0 && index < codes.length; index++) {
    const match = codes[index] === GROUP.extendedText && EXTENDED_KEY.exec(values[index]);
    if (!match) continue;
    // A string group holds 255 characters, so a long value repeats its key.
    const key = match[1] as ExtendedKey;
    data[key] = (data[key] ?? '') + values[index].slice(match[0].length);
  }
  data.name &&= decodeString(data.name);
  data.code &&= decodeString(data.code);
  return data;
}
