/** Each entity of a DXF file as its type and its values by group code. */
export function parseDxfEntities(text) {
  const lines = text.split(/\r?\n/).map((line) => line.trim());
  const entities = [];
  for (let index = lines.indexOf('ENTITIES') + 1; lines[index + 1] !== 'ENDSEC'; index += 2) {
    const [code, value] = [lines[index], lines[index + 1]];
    if (code === '0') entities.push({ type: value });
    else (entities.at(-1)[code] ??= []).push(value);
  }
  return entities;
}
