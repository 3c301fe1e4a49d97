type AnalyticsEvent =
  | { name: 'onboarding_chapter_done'; chapterNumber: number }
  | { name: 'match_created' }
  | { name: 'date_met' };

export function useTrackEvent(): (event: AnalyticsEvent) => void {
  return () => {};
}
