interface Candidate {
  userKey: number;
  /** Outranks any score. It is 0 unless the member is boosted or sent a Super Like. */
  priority: number;
  totalScore: number;
}

/** Ties go to the newer account. */
function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    right.priority - left.priority ||
    right.totalScore - left.totalScore ||
    right.userKey - left.userKey
  );
}

/** Retains the best `maxCount` candidates. */
export class TopCandidates {
  /** A candidate of priority 0 with a lower score cannot be retained. */
  minScore = 0;
  readonly #candidates: Candidate[] = [];
  readonly #maxCount: number;

  constructor(maxCount: number) {
    this.#maxCount = maxCount;
  }

  addCandidate(candidate: Candidate): void {
    const candidates = this.#candidates;
    const index = candidates.findLastIndex((other) => compareCandidates(other, candidate) < 0) + 1;
    candidates.splice(index, 0, candidate);
    candidates.splice(this.#maxCount);
    const lastCandidate = candidates[this.#maxCount - 1];
    if (lastCandidate) {
      this.minScore = lastCandidate.priority > 0 ? Infinity : lastCandidate.totalScore;
    }
  }

  /** Best first. */
  listUserKeys(): number[] {
    return this.#candidates.map(({ userKey }) => userKey);
  }
}
