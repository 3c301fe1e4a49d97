export interface DateIdea {
  title: string;
  /** A kind of public place, which the member replaces with a specific one. */
  place: string;
}

export interface InterestDateIdea extends DateIdea {
  /** The idea is suggested to a pair who share any of these. */
  interestIds: readonly string[];
}
