/** An extended data string holds 255 bytes, and a code point takes at most 4. */
const EXTENDED_DATA_CHUNK_PATTERN = /[\s\S]{1,60}/gu;
/** Leaves room for a suffix within AutoCAD's 255 characters. */
const MAX_LAYER_NAME_LENGTH = 100;

/** Caret notation, by the DXF reference: a line feed is `^J`, and a caret is followed by a space. */
function escapeControlCharacters(text: string): string {
  return text.replace(/\^|[^\x20-\uffff]/g, (character) =>
    character === '^' ? '^ ' : `^${String.fromCharCode(character.charCodeAt(0) + 64)}`,
  );
}

/** A space stops `%%d` and `\U+00B0` from being drawn as symbols: readers share no escape for them. */
export function encodeLabel(text: string): string {
  return escapeControlCharacters(text).replace(/%(?=%)|\\(?=[UM]\+)/gi, '$& ');
}

/** `key=value` strings. A long value is divided between several that repeat the key. */
export function encodeExtendedData(key: string, value: string | null): string[] {
  const chunks = value?.match(EXTENDED_DATA_CHUNK_PATTERN) ?? [];
  // A backslash that could start a `\U+` escape is written as one itself.
  return chunks.map(
    (chunk) => `${key}=${escapeControlCharacters(chunk.replace(/\\(?=U|$)/g, '\\U+005C'))}`,
  );
}

/** Replaces the characters that make AutoCAD refuse the whole drawing. */
export function sanitizeLayerName(name: string): string {
  const safeName = name.replace(/[<>/\\":;?*|,=`^]|[^\x20-\ud7ff\ue000-\ufffd]/g, '_');
  return safeName.slice(0, MAX_LAYER_NAME_LENGTH).trim() || '0';
}
