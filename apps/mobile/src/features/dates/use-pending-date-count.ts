export function usePendingDateCount(): number {
  return 0;
}
