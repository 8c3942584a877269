import { summariseStats, type StatsEntry } from './connectionStats';

function indexStats(...entries: Omit<StatsEntry, 'id'>[]) {
  return new Map(entries.map((entry, index) => [String(index), { ...entry, id: String(index) }]));
}

it('reads bandwidth and delay from the candidate pair in use', () => {
  const stats = indexStats(
    { type: 'candidate-pair', currentRoundTripTime: 9 },
    { type: 'candidate-pair', currentRoundTripTime: 0.042, availableOutgoingBitrate: 1_500_000 },
  );

  expect(summariseStats(stats, new Map())).toMatchObject({ uplinkKbps: 1500, rttMs: 42 });
});

it('measures loss since the previous sample', () => {
  const previous = indexStats({ type: 'inbound-rtp', packetsLost: 500, packetsReceived: 500 });
  const current = indexStats({ type: 'inbound-rtp', packetsLost: 505, packetsReceived: 595 });

  expect(summariseStats(current, previous).lossPercent).toBe(5);
});

it('ignores the frame size of a stream that has stopped', () => {
  const stopped = { type: 'inbound-rtp', framesDecoded: 10, frameWidth: 1920, frameHeight: 1080 };
  const portrait = { type: 'inbound-rtp', framesDecoded: 10, frameWidth: 360, frameHeight: 640 };

  expect(summariseStats(indexStats(stopped, portrait), indexStats(stopped)).receivedLineCount).toBe(
    360,
  );
});
