import type { Report } from '@/api/types';
import { collapseWhitespace } from '@/domain/text';
import { useRedactText } from '@/hooks/useTracking';

/** Returns a function that puts a report's body on one line, without its hidden metrics. */
export function useReportExcerpt(): (report: Report) => string {
  const redactText = useRedactText();
  return (report) => collapseWhitespace(redactText(report.body));
}
