/** File systems allow 255 bytes; the rest is left for the type, the time and a copy suffix. */
const MAX_PROJECT_BYTES = 120;
const MAX_TYPE_BYTES = 60;

/** ASCII that is not safe in a path, URI or shell; C1 controls; invisible and bidirectional marks. */
const UNSAFE_PATTERN =
  /[^\w.\u00a1-\uffff]|[\s\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufff0-\uffff]|\.{2,}/g;

const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

export interface FileNameParts {
  projectName: string;
  /** What the file holds, for example `traverse` or `points`. */
  type: string;
  /** Milliseconds since the Unix epoch; written in the device's time zone. */
  time: number;
  /** Without the dot. */
  extension: string;
}

function countUtf8Bytes(codePoint: number): number {
  if (codePoint < 0x80) return 1;
  if (codePoint < 0x800) return 2;
  return codePoint < 0x10000 ? 3 : 4;
}

/** Truncates at a code point boundary and drops unpaired surrogates, which UTF-8 cannot encode. */
function truncateToBytes(text: string, maxBytes: number): string {
  let truncatedText = '';
  let byteCount = 0;
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    if (codePoint >= 0xd800 && codePoint <= 0xdfff) continue;
    byteCount += countUtf8Bytes(codePoint);
    if (byteCount > maxBytes) break;
    truncatedText += character;
  }
  return truncatedText;
}

function sanitizePart(text: string, maxBytes: number): string {
  const safeText = text
    .normalize('NFC')
    .replace(UNSAFE_PATTERN, '-')
    .replace(/-+/g, '-')
    .replace(/^[-.]+/, '');
  return truncateToBytes(safeText, maxBytes).replace(/[-.]+$/, '');
}

/** The base name of a file inside an archive. It can be empty. */
export function sanitizeFileName(text: string): string {
  return sanitizePart(text, MAX_TYPE_BYTES).replace(WINDOWS_DEVICE_PATTERN, '$&-');
}

function formatTimestamp(time: number): string {
  const date = new Date(time);
  const [month, day, hours, minutes] = [
    date.getMonth() + 1,
    date.getDate(),
    date.getHours(),
    date.getMinutes(),
  ].map((value) => String(value).padStart(2, '0'));
  return `${date.getFullYear()}${month}${day}-${hours}${minutes}`;
}

/** `<project>_<type>_<yyyyMMdd-HHmm>.<extension>`, valid on Android, iOS, Windows and macOS. */
export function buildFileName({ projectName, type, time, extension }: FileNameParts): string {
  const project = sanitizePart(projectName, MAX_PROJECT_BYTES) || 'project';
  return `${project}_${sanitizePart(type, MAX_TYPE_BYTES)}_${formatTimestamp(time)}.${extension}`;
}
