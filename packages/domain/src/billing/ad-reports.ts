export const AD_REPORT_REASONS = ['offensive', 'misleading', 'irrelevant'] as const;
export type AdReportReason = (typeof AD_REPORT_REASONS)[number];
