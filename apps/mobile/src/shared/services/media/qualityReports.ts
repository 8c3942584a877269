import type { Schemas } from '../api';
import type { MediaSession } from './MediaSession';
import { getDisplayedStep } from './qualitySteps';

const QUALITY_REPORT_INTERVAL_MS = 30_000;

/** Reports the first measurement of `session`, and then one per interval, until it closes. */
export function watchQuality(
  session: MediaSession,
  onReport: (report: Schemas['CallQualityRequest']) => void,
): void {
  let nextReportAtMs = 0;
  session.events.on('snapshot', ({ quality }) => {
    if (!quality || Date.now() < nextReportAtMs) return;
    nextReportAtMs = Date.now() + QUALITY_REPORT_INTERVAL_MS;
    onReport({
      rtt_ms: quality.rttMs,
      loss_pct: quality.lossPercent,
      resolution: getDisplayedStep(quality),
    });
  });
}
