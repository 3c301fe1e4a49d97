import type { ProfilePromptId } from '@overlap/domain';
import type { Traits } from '../traits.ts';

/** An array holds alternative answers to one prompt. */
export type AnswersByPrompt = Partial<Record<ProfilePromptId, string | string[]>>;

/** Text fragments about one subject. Each must read correctly next to any other topic's. */
export interface Topic {
  /** If omitted, the topic matches every profile. */
  matchesTraits?: (traits: Traits) => boolean;
  bioSentences: string[];
  answers: AnswersByPrompt;
}

export interface Hobby extends Topic {
  /** Relative frequency. A few large weights make shared interests common. */
  weight: number;
  /** A capitalized phrase that starts a `perfect_sunday` answer. */
  sundayMorning: string;
  /** A lowercase phrase that ends a `perfect_sunday` answer. */
  sundayEvening: string;
  /** Lowercase list items for a `simple_pleasures` answer. */
  pleasures: string[];
}
