/** The records of the content package. Every index starts at 0 and is displayed from 1. */

export interface Section {
  id: string;
  /** Index in the book. The preface is 0, so a chapter's `order` is its number. */
  order: number;
  /** «دیباچه» or «باب اول». */
  label: string;
  /** The subject, without the label. */
  title: string;
  isFree: boolean;
  poemIds: string[];
}

export interface Poem {
  id: string;
  sectionId: string;
  /** Index in the section. */
  order: number;
  /** The source's title, which is often only «حکایت». */
  title: string;
  /** What readers call the poem: a few words, unique in the book. */
  name: string;
  /** One sentence. Like `name` and `keywords`, it is public for a locked poem too. */
  summary: string;
  /** Search terms in modern Persian; never displayed. */
  keywords: string[];
  /** The words of each field that poem search ranks on, from `createTermText`. */
  termTexts: Record<'name' | 'title' | 'keywords' | 'summary' | 'verses', string>;
  coupletIds: string[];
  audioId: string | null;
}

/** Half-open UTF-16 offsets. In a couplet they refer to `first + "\n" + second`. */
export interface TextSpan {
  start: number;
  end: number;
}

export interface WordRef extends TextSpan {
  glossId: string;
  /** The meaning of this inflected or negated form. Absent when the entry's meaning suffices. */
  formMeaning?: string;
}

export interface Couplet {
  id: string;
  poemId: string;
  index: number;
  first: string;
  second: string;
  normFirst: string;
  normSecond: string;
  /** The couplet's meaning in modern Persian. It is locked whenever the couplet is. */
  paraphrase: string;
  /** Sorted by `start`. Each covers whole words of one hemistich, and none overlap. */
  wordRefs: WordRef[];
}

export interface GlossEntry {
  id: string;
  headword: string;
  normHeadword: string;
  /** The distinct forms that the poems use, other than the headword. */
  normForms: string[];
  /** The alphabet letter that the entry is listed under. */
  letter: string;
  meaning: string;
  normMeaning: string;
  /** In book order, without duplicates. */
  coupletIds: string[];
  /** The other entries with the same spelling, vowel marks aside. */
  otherSenseIds: string[];
}

export interface Cue {
  coupletIndex: number;
  startMs: number;
}

export interface AudioTrack {
  id: string;
  poemId: string;
  objectKey: string;
  bytes: number;
  durationSec: number;
  sha256: string;
  reciter: string;
  /** Sorted by `startMs`; may be empty. */
  cues: Cue[];
}

/** Each collection is in display order. */
export interface BookPackage {
  version: number;
  title: string;
  sections: Section[];
  poems: Poem[];
  couplets: Couplet[];
  glossEntries: GlossEntry[];
  audioTracks: AudioTrack[];
}
