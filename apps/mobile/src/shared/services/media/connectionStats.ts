/** The fields of the W3C WebRTC statistics that are read here. */
export interface StatsEntry {
  id: string;
  type: string;
  availableOutgoingBitrate?: number;
  currentRoundTripTime?: number;
  nominated?: boolean;
  fractionLost?: number;
  packetsLost?: number;
  packetsReceived?: number;
  framesDecoded?: number;
  framesEncoded?: number;
  frameWidth?: number;
  frameHeight?: number;
}

export type StatsById = Map<string, StatsEntry>;

export interface ConnectionStats {
  uplinkKbps: number | null;
  rttMs: number;
  /** The worse of the two directions. */
  lossPercent: number;
  /** The shorter side of the largest frame since the previous sample; 0 without frames. */
  sentLineCount: number;
  receivedLineCount: number;
}

type Counter = 'packetsLost' | 'packetsReceived' | 'framesDecoded' | 'framesEncoded';

export function summariseStats(current: StatsById, previous: StatsById): ConnectionStats {
  const getEntries = (type: string): StatsEntry[] =>
    [...current.values()].filter((entry) => entry.type === type);
  const getIncrease = (entry: StatsEntry, counter: Counter): number =>
    Math.max(0, (entry[counter] ?? 0) - (previous.get(entry.id)?.[counter] ?? 0));
  const sumInbound = (counter: Counter): number =>
    getEntries('inbound-rtp').reduce((sum, entry) => sum + getIncrease(entry, counter), 0);
  const getLineCount = (type: string, counter: Counter): number =>
    Math.max(
      0,
      ...getEntries(type)
        .filter((entry) => getIncrease(entry, counter) > 0)
        .map((entry) => Math.min(entry.frameWidth ?? 0, entry.frameHeight ?? 0)),
    );

  const pairs = getEntries('candidate-pair');
  const activePair =
    pairs.find((pair) => pair.availableOutgoingBitrate) ?? pairs.find((pair) => pair.nominated);
  const lostCount = sumInbound('packetsLost');
  const downlinkLoss = lostCount / Math.max(1, lostCount + sumInbound('packetsReceived'));
  const uplinkLosses = getEntries('remote-inbound-rtp').map((entry) => entry.fractionLost ?? 0);
  const uplinkBitrate = activePair?.availableOutgoingBitrate;

  return {
    uplinkKbps: uplinkBitrate ? uplinkBitrate / 1000 : null,
    rttMs: Math.round((activePair?.currentRoundTripTime ?? 0) * 1000),
    lossPercent: Math.round(Math.max(downlinkLoss, ...uplinkLosses) * 1000) / 10,
    sentLineCount: getLineCount('outbound-rtp', 'framesEncoded'),
    receivedLineCount: getLineCount('inbound-rtp', 'framesDecoded'),
  };
}
