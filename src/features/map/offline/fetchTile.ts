import { formatLabel, msg } from '@/core/message';
import { MAX_DOWNLOAD_BYTES } from '@/domain/tiles/downloadPlan';
import { isCompleteTile } from '@/domain/tiles/tileContent';
import type { TileSource } from '@/model/mapSettings';
import type { MapServices, TileResponse } from '@/services/map';

const FAILURE_MESSAGES = {
  connection: msg('The connection to the map server was lost. Check your signal, then resume.'),
  timeout: msg('The map server stopped answering. Check your signal, then resume.'),
  rateLimit: msg('The map server is busy. Resume in a few minutes.'),
  server: msg('The map server has a fault. Resume later.'),
  refused: msg('The map server refused the request. Check the tile address and any key in it.'),
  content: msg(
    'The reply was not a whole map tile. Check the tile address and type, and whether this Wi-Fi needs a sign-in.',
  ),
  noTiles: msg('The map server has no tiles for this area. Check the tile address.'),
  sizeLimit: msg(
    'This area is over the limit of {megabytes} MB. Discard it and choose a smaller one.',
    { megabytes: MAX_DOWNLOAD_BYTES / 1e6 },
  ),
  storage: msg('The map could not be saved. Free some storage on this device, then resume.'),
};

/** `message` is shown to the user. */
export class DownloadError extends Error {
  constructor(
    readonly code: keyof typeof FAILURE_MESSAGES,
    /** The delay that the server asks for; 0 when it names none. */
    readonly retryAfterMs = 0,
  ) {
    super(formatLabel(FAILURE_MESSAGES[code]));
  }
}

/** Several times the largest real tile. It bounds the memory that one response can take. */
const MAX_TILE_BYTES = 10e6;

/** `Retry-After` holds seconds or an HTTP date (RFC 9110, section 10.2.3). */
function parseRetryAfter(header: string | null): number {
  if (!header) return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : 0;
}

async function readBody(
  response: TileResponse,
  onChunk: () => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for (let step = await reader?.read(); step && !step.done; step = await reader?.read()) {
    chunks.push(step.value);
    byteCount += step.value.length;
    if (byteCount > MAX_TILE_BYTES) throw new DownloadError('content');
    onChunk();
  }
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** A server that reads MBTiles may send gzip data without a `Content-Encoding` header. */
async function decompressTile(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array<ArrayBuffer>> {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
  const { gunzipSync } = await import('fflate');
  try {
    // fflate allocates, and never exceeds, the size in the last four bytes.
    const byteCount = new DataView(bytes.buffer).getUint32(bytes.length - 4, true);
    if (byteCount <= MAX_TILE_BYTES) return new Uint8Array(gunzipSync(bytes));
  } catch {
    // Invalid gzip data is reported below, like oversized data.
  }
  throw new DownloadError('content');
}

interface TileRequest extends Pick<MapServices, 'requestTile'> {
  url: string;
  kind: TileSource['kind'];
  signal: AbortSignal;
  /** The request fails after this long without data, so a slow connection still succeeds. */
  idleTimeoutMs: number;
}

/** Makes one attempt. Resolves to null where the server has no tile; rejects with `DownloadError`. */
export async function fetchTile(request: TileRequest): Promise<Uint8Array<ArrayBuffer> | null> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, request.idleTimeoutMs);
  request.signal.addEventListener('abort', abortRequest);
  try {
    const response = await request.requestTile(request.url, controller.signal);
    const { status } = response;
    if (status === 404 || status === 204) return null;
    if (status !== 200) {
      const code = status === 429 ? 'rateLimit' : status >= 500 ? 'server' : 'refused';
      throw new DownloadError(code, parseRetryAfter(response.headers.get('Retry-After')));
    }
    const body = await readBody(response, () => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, request.idleTimeoutMs);
    });
    const bytes = await decompressTile(body);
    if (!isCompleteTile(bytes, request.kind)) throw new DownloadError('content');
    return bytes;
  } catch (error) {
    if (error instanceof DownloadError) throw error;
    throw new DownloadError(controller.signal.aborted ? 'timeout' : 'connection');
  } finally {
    clearTimeout(timer);
    request.signal.removeEventListener('abort', abortRequest);
    // Releases the connection of a response whose body was not read.
    abortRequest();
  }
}
