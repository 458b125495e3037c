import type { Note } from '@/model/note';

/** Plain text with the project's name, then each note, oldest first, under its title and time. */
export function writeNotesText(projectName: string, notes: readonly Note[]): string {
  const sections = [...notes]
    .sort((first, second) => first.createdAt - second.createdAt)
    .map(
      ({ title, createdAt, body }) => `${title}\n${new Date(createdAt).toISOString()}\n\n${body}`,
    );
  return `${[projectName, ...sections].join(`\n\n${'-'.repeat(40)}\n`)}\n`;
}
