import { Track, type Room } from 'livekit-client';

import { summariseStats, type StatsById, type StatsEntry } from './connectionStats';
import type { LocalMedia } from './LocalMedia';
import { createQualityState, getStepForLineCount, selectQualityStep } from './qualitySteps';
import { getRemoteVideoPublications } from './remoteVideo';
import type { QualityReport, QualityStep } from './types';

/** Samples the connection's statistics and applies the sending step that they allow. */
export class QualityMonitor {
  private previousStats: StatsById = new Map();
  private receivingStep: QualityStep | null = null;
  private state;

  constructor(
    private readonly room: Room,
    private readonly localMedia: LocalMedia,
    private readonly maxStep: QualityStep,
  ) {
    this.state = createQualityState(maxStep);
  }

  async takeSample(): Promise<QualityReport | null> {
    const currentStats = await this.readStats();
    if (currentStats.size === 0) return null;
    const stats = summariseStats(currentStats, this.previousStats);
    this.previousStats = currentStats;

    const isCameraOn = this.localMedia.getStatus('camera') === 'on';
    if (isCameraOn && stats.uplinkKbps !== null) {
      this.state = selectQualityStep(this.state, stats.uplinkKbps, this.maxStep);
      await this.localMedia.applyQualityStep(this.state.step);
    }
    // The encoder sends less than the step allows when the processor or the camera is the limit.
    const isEncoding = this.state.step !== 'audio_only' && stats.sentLineCount > 0;
    const sendingStep = isEncoding ? getStepForLineCount(stats.sentLineCount) : this.state.step;
    this.receivingStep = this.getReceivingStep(stats.receivedLineCount);

    return {
      rttMs: stats.rttMs,
      lossPercent: stats.lossPercent,
      sendingStep: isCameraOn ? sendingStep : null,
      receivingStep: this.receivingStep,
    };
  }

  private getReceivingStep(receivedLineCount: number): QualityStep | null {
    const tracks = getRemoteVideoPublications(this.room).flatMap(({ track, isMuted }) =>
      track && !isMuted ? [track] : [],
    );
    if (tracks.length === 0) return null;
    if (tracks.every((track) => track.streamState === Track.StreamState.Paused))
      return 'audio_only';
    // A shared screen that does not change produces no frames.
    return receivedLineCount > 0 ? getStepForLineCount(receivedLineCount) : this.receivingStep;
  }

  private async readStats(): Promise<StatsById> {
    const publications = [
      ...this.room.localParticipant.trackPublications.values(),
      ...[...this.room.remoteParticipants.values()].flatMap((participant) =>
        [...participant.trackPublications.values()].filter(({ isMuted }) => !isMuted),
      ),
    ];
    const reports = await Promise.all(publications.map(({ track }) => track?.getRTCStatsReport()));
    const stats: StatsById = new Map();
    for (const report of reports)
      report?.forEach((entry: StatsEntry) => stats.set(entry.id, entry));
    return stats;
  }
}
