import texts from './licence-texts.json';

type Stored = { name: string; licence?: string; text: number[] };

/** Written by `npm run assets`. A text is a list of indexes into `paragraphs`. */
export type LicenceFile = { documents: Stored[]; libraries: Stored[]; paragraphs: string[] };

export type Licensed = { name: string; licence?: string; paragraphs: string[] };

const file: LicenceFile = texts;

const expand = ({ text, ...names }: Stored): Licensed => ({
  ...names,
  paragraphs: text.map((index) => file.paragraphs[index]),
});

/** The licences that the credits name. */
export const DOCUMENTS = file.documents.map(expand);

export const LIBRARIES = file.libraries.map(expand);
