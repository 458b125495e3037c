export const MAX_NOTE_TITLE_LENGTH = 120;
export const MAX_NOTE_BODY_LENGTH = 20000;

export interface Note {
  id: string;
  projectId: string;
  title: string;
  body: string;
  createdAt: number;
  updatedAt: number;
}
