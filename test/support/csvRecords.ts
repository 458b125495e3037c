import Papa from 'papaparse';

/** Parses an exported CSV to one object for each row. Throws unless it is rectangular. */
export function parseCsvRecords(text) {
  const { data, errors } = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true });
  if (errors.length > 0) throw new Error(`CSV row ${errors[0].row}: ${errors[0].message}`);
  return data;
}
