import type { QualityReport, QualityStep, Size } from './types';

const STEPS: QualityStep[] = ['audio_only', '360p', '720p', '1080p'];

const REQUIRED_KBPS: Record<QualityStep, number> = {
  audio_only: 0,
  '360p': 300,
  '720p': 1200,
  '1080p': 3000,
};

const STEP_UP_HEADROOM = 1.2;
const STEP_DOWN_SAMPLE_COUNT = 3;
const RISING_ESTIMATE_RATIO = 1.05;
const MIN_PROBE_INTERVAL = 8;
const MAX_PROBE_INTERVAL = 32;

/** Counts and intervals are in samples. */
export interface QualityState {
  step: QualityStep;
  previousKbps: number;
  insufficientSampleCount: number;
  sufficientSampleCount: number;
  isProbing: boolean;
  probeInterval: number;
}

export function createQualityState(step: QualityStep): QualityState {
  return {
    step,
    previousKbps: 0,
    insufficientSampleCount: 0,
    sufficientSampleCount: 0,
    isProbing: false,
    probeInterval: MIN_PROBE_INTERVAL,
  };
}

/** Returns the sending state after one sample of the estimated uplink bandwidth. */
export function selectQualityStep(
  state: QualityState,
  bandwidthKbps: number,
  maxStep: QualityStep,
): QualityState {
  const nextState =
    bandwidthKbps < REQUIRED_KBPS[state.step]
      ? applyInsufficientSample(state, bandwidthKbps)
      : applySufficientSample(state, bandwidthKbps, maxStep);
  return { ...nextState, previousKbps: bandwidthKbps };
}

function applyInsufficientSample(state: QualityState, bandwidthKbps: number): QualityState {
  // The estimate starts low and rises with the traffic, so a rising one is not yet a limit.
  if (bandwidthKbps > state.previousKbps * RISING_ESTIMATE_RATIO) return state;
  // The estimate freezes while the encoder needs less than it, as a still picture does.
  if (state.isProbing && bandwidthKbps === state.previousKbps) return state;

  const insufficientSampleCount = state.insufficientSampleCount + 1;
  if (insufficientSampleCount < STEP_DOWN_SAMPLE_COUNT) {
    return { ...state, insufficientSampleCount, sufficientSampleCount: 0 };
  }
  const probeInterval = state.isProbing
    ? Math.min(state.probeInterval * 2, MAX_PROBE_INTERVAL)
    : MIN_PROBE_INTERVAL;
  return { ...createQualityState(getStepForBandwidth(bandwidthKbps)), probeInterval };
}

function applySufficientSample(
  state: QualityState,
  bandwidthKbps: number,
  maxStep: QualityStep,
): QualityState {
  const usableKbps = Math.min(bandwidthKbps / STEP_UP_HEADROOM, REQUIRED_KBPS[maxStep]);
  const affordableStep = getStepForBandwidth(usableKbps);
  if (compareSteps(affordableStep, state.step) > 0) return createQualityState(affordableStep);

  // The estimate stays near what is being sent, so only sending more reveals spare bandwidth.
  const sufficientSampleCount = state.sufficientSampleCount + 1;
  const higherStep = state.step === maxStep ? undefined : STEPS[STEPS.indexOf(state.step) + 1];
  const { probeInterval } = state;
  if (higherStep && sufficientSampleCount >= probeInterval) {
    return { ...createQualityState(higherStep), isProbing: true, probeInterval };
  }
  const insufficientSampleCount = Math.max(0, state.insufficientSampleCount - 1);
  return { ...state, sufficientSampleCount, insufficientSampleCount, isProbing: false };
}

function getStepForBandwidth(bandwidthKbps: number): QualityStep {
  return STEPS.findLast((step) => bandwidthKbps >= REQUIRED_KBPS[step]) ?? 'audio_only';
}

function compareSteps(first: QualityStep, second: QualityStep): number {
  return STEPS.indexOf(first) - STEPS.indexOf(second);
}

/** Returns the step of a video frame whose shorter side has `lineCount` pixels. */
export function getStepForLineCount(lineCount: number): QualityStep {
  if (lineCount === 0) return 'audio_only';
  if (lineCount >= 1080) return '1080p';
  return lineCount >= 720 ? '720p' : '360p';
}

/** Returns the lowest step that looks sharp in a tile of `size` points. */
export function getStepForTile(size: Size, pixelRatio: number): Exclude<QualityStep, 'audio_only'> {
  const pixelCount = size.width * size.height * pixelRatio ** 2;
  if (pixelCount > 1280 * 720) return '1080p';
  return pixelCount > 640 * 360 * 1.5 ? '720p' : '360p';
}

/** Returns the step that the user is told: what they receive or, failing that, what they send. */
export function getDisplayedStep(report: QualityReport): QualityStep {
  return report.receivingStep ?? report.sendingStep ?? 'audio_only';
}
