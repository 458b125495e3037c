import { ENGLISH, type Language } from '@/core/language';

import { CATALOGS } from './catalogIndex';
import { createLanguage } from './createLanguage';

/** Each `name` is in its own language. */
export const LANGUAGE_OPTIONS = [{ code: ENGLISH.code, name: 'English' }, ...CATALOGS];

const loadedLanguages = new Map<string, Language>();

/** The code of the first of `languageTags`, such as `fr-CA`, that the app has. Defaults to English. */
export function selectLanguageCode(languageTags: readonly (string | undefined)[]): string {
  return (
    languageTags
      .flatMap((tag) => [tag, tag?.split('-')[0]])
      .find((tag) => LANGUAGE_OPTIONS.some(({ code }) => code === tag)) ?? ENGLISH.code
  );
}

/** Resolves to English for a `code` that has no catalog. */
export async function loadLanguage(code: string): Promise<Language> {
  const entry = CATALOGS.find((catalog) => catalog.code === code);
  if (!entry) return ENGLISH;
  const language =
    loadedLanguages.get(code) ?? createLanguage(code, (await entry.loadCatalog()).default);
  loadedLanguages.set(code, language);
  return language;
}
