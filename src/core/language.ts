import type { Job } from './job';

export interface Language {
  /** A BCP 47 tag. */
  code: string;
  /** ICU MessageFormat text by message id. */
  translations: ReadonlyMap<string, string>;
  /** Translates the formatted English text of a stored message whose id is not in `translations`. */
  translateText(englishText: string): string;
}

export const ENGLISH: Language = {
  code: 'en',
  translations: new Map(),
  translateText: (englishText) => englishText,
};

let activeLanguage = ENGLISH;

/** The language in which messages are formatted. */
export function getLanguage(): Language {
  return activeLanguage;
}

export function setLanguage(language: Language): void {
  activeLanguage = language;
}

/** `task` must be synchronous: the previous language is restored when it returns. */
export function runInLanguage<Result>(language: Language, task: () => Result): Result {
  const previousLanguage = activeLanguage;
  activeLanguage = language;
  try {
    return task();
  } finally {
    activeLanguage = previousLanguage;
  }
}

/** Runs each step of `job` in `language`. A screen that renders between steps keeps its own. */
export function* bindJobLanguage<Result>(language: Language, job: Job<Result>): Job<Result> {
  const runStep = (): IteratorResult<number, Result> => job.next();
  for (;;) {
    const step = runInLanguage(language, runStep);
    if (step.done) return step.value;
    yield step.value;
  }
}
