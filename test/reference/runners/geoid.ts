import { loadGeoid } from '@/domain/geodesy/geoid';

export async function runCase({ input }) {
  return { geoidHeight: (await loadGeoid()).getHeight(input) };
}
