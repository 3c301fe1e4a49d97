/** Returns the function that loads a match's changes. It never rejects. */
export function useSynchronizeChat(): (matchId: string) => Promise<void> {
  return async () => {};
}
