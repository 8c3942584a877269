import { createQualityState, getStepForTile, selectQualityStep } from './qualitySteps';
import type { QualityStep } from './types';

function getSteps(initialStep: QualityStep, samplesKbps: number[], maxStep: QualityStep = '1080p') {
  let state = createQualityState(initialStep);
  return samplesKbps.map((bandwidthKbps) => {
    state = selectQualityStep(state, bandwidthKbps, maxStep);
    return state.step;
  });
}

function repeatSample(bandwidthKbps: number, count: number): number[] {
  return Array(count).fill(bandwidthKbps);
}

it.each([
  [3000, '1080p'],
  [2999, '720p'],
  [1200, '720p'],
  [1199, '360p'],
  [300, '360p'],
  [299, 'audio_only'],
])('settles at %i kbps on %s', (bandwidthKbps, expectedStep) => {
  expect(getSteps('1080p', repeatSample(bandwidthKbps, 5)).at(-1)).toBe(expectedStep);
});

it('keeps its step through a short drop', () => {
  expect(new Set(getSteps('720p', [1500, 200, 200, 1500]))).toEqual(new Set(['720p']));
});

it('keeps its step while the estimate is still rising', () => {
  expect(getSteps('1080p', [300, 500, 800, 1300, 2000]).at(-1)).toBe('1080p');
});

it.each([
  [1250, '360p'],
  [1500, '720p'],
])('from 360p, one sample of %i kbps gives %s', (bandwidthKbps, expectedStep) => {
  expect(getSteps('360p', [bandwidthKbps])).toEqual([expectedStep]);
});

it('never exceeds the step that the device supports', () => {
  expect(getSteps('360p', repeatSample(9000, 20), '720p')).not.toContain('1080p');
});

it('keeps probing video that fits within a frozen estimate', () => {
  expect(getSteps('audio_only', repeatSample(160, 20)).slice(7)).not.toContain('audio_only');
});

it('probes the next step less often after each failed probe', () => {
  const samplesKbps = repeatSample(250, 70).map((kbps, index) => kbps - (index % 2));
  const steps = getSteps('audio_only', samplesKbps);

  const probeIndexes = steps.flatMap((step, index) =>
    step === '360p' && steps[index - 1] !== step ? [index] : [],
  );

  expect(probeIndexes).toEqual([7, 26, 61]);
});

it.each([
  [374, 650, '1080p'],
  [183, 320, '720p'],
  [108, 144, '360p'],
])('requests for a %i by %i tile %s', (width, height, expectedStep) => {
  expect(getStepForTile({ width, height }, 3)).toBe(expectedStep);
});
