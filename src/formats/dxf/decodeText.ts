import { type DxfEntity, getText, GROUP } from './entities';

const SYMBOLS: Partial<Record<string, string>> = { c: 'Ø', d: '°', p: '±', '%': '%' };
const STRING_ESCAPE = /\\U\+([0-9A-Fa-f]{4})|\^([ @-_])/g;
const MTEXT_MARKUP = /\\([\\{}])|\\S([^;]*);|\\[ACFHQTWcfp][^;]*;|\\([P~])|\\[LlOoKk]|[{}]/g;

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
        literal ?? fraction?.replace(/[#^] ?/, '/') ?? (space ? ' ' : ''),
    );
  }
  return decodeString(
    text.replace(/%%([cdpuo%])/gi, (_, letter: string) => SYMBOLS[letter.toLowerCase()] ?? ''),
  );
}
