import { expect, type Page } from '@playwright/test';

export type InboundStats = Awaited<ReturnType<typeof readInboundStats>>;

/** Call before the page loads. It lets `readInboundStats` find the connections of every frame. */
export async function recordPeerConnections(page: Page) {
  await page.addInitScript(`
    window.peerConnections = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(...args) {
        super(...args);
        peerConnections.push(this);
      }
    };`);
}

async function readInboundStreams(page: Page) {
  const script = `Promise.all(
    (window.peerConnections ?? [])
      .filter((connection) => connection.connectionState !== 'closed')
      .map(async (connection) => [...(await connection.getStats()).values()]),
  )`;
  const reports = await Promise.all(
    page.frames().map((frame) => frame.evaluate<RTCInboundRtpStreamStats[][]>(script)),
  );
  return reports.flat(2).filter((entry) => entry.type === 'inbound-rtp');
}

export async function readAudioEnergyByTrack(page: Page) {
  const streams = (await readInboundStreams(page)).filter(({ kind }) => kind === 'audio');
  return streams.map((stream) => stream.totalAudioEnergy ?? 0);
}

/** Returns the browser's own WebRTC counters, summed over the streams that the page receives. */
export async function readInboundStats(page: Page) {
  const streams = await readInboundStreams(page);
  const sumField = (field: 'framesDecoded' | 'totalAudioEnergy' | 'packetsReceived') =>
    streams.reduce((sum, stream) => sum + (stream[field] ?? 0), 0);
  return {
    framesDecoded: sumField('framesDecoded'),
    audioEnergy: sumField('totalAudioEnergy'),
    packetsReceived: sumField('packetsReceived'),
    frameHeight: Math.max(0, ...streams.map((stream) => stream.frameHeight ?? 0)),
  };
}

export async function expectIncrease(
  page: Page,
  counter: keyof InboundStats,
  amount: number,
  timeout?: number,
) {
  const readCounter = async () => (await readInboundStats(page))[counter];
  // A reconnection restarts the counters, so the increase counts from the lowest reading.
  let lowestValue = await readCounter();
  const readIncrease = async () => {
    const value = await readCounter();
    lowestValue = Math.min(lowestValue, value);
    return value - lowestValue;
  };
  await expect.poll(readIncrease, { message: counter, timeout }).toBeGreaterThan(amount);
}

export function expectVideo(page: Page, timeout?: number) {
  return expectIncrease(page, 'framesDecoded', 10, timeout);
}

/** Chromium's synthetic microphone beeps about once a second. */
export function expectAudio(page: Page) {
  return expectIncrease(page, 'audioEnergy', 0.001);
}

export async function expectAudioAndVideo(...pages: Page[]) {
  await Promise.all(pages.flatMap((page) => [expectVideo(page), expectAudio(page)]));
}

export async function expectAudioWithoutVideo(page: Page) {
  await expect(async () => {
    const { framesDecoded } = await readInboundStats(page);
    for (let beepCount = 0; beepCount < 3; beepCount++) await expectAudio(page);
    expect((await readInboundStats(page)).framesDecoded).toBe(framesDecoded);
  }).toPass({ timeout: 30_000 });
}

/**
 * Call before Pre-join. Chromium's synthetic picture compresses to a fraction of the encoder's
 * bitrate. Noise fills it, as the picture of a real camera does.
 */
export function installNoiseCamera(page: Page) {
  return page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
    const context = canvas.getContext('2d')!;
    setInterval(() => {
      for (let squareCount = 0; squareCount < 20; squareCount++) {
        context.fillStyle = `hsl(${Math.random() * 360} 50% 50%)`;
        context.fillRect(Math.random() * canvas.width, Math.random() * canvas.height, 30, 30);
      }
    }, 50);
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) =>
      constraints?.video ? canvas.captureStream() : getUserMedia(constraints);
  });
}

/** Call before joining: Chromium shapes only the sockets that are opened afterwards. */
export async function createNetworkShaper(page: Page) {
  const session = await page.context().newCDPSession(page);
  async function shapeNetwork({
    uplinkKbps = 50_000,
    downlinkKbps = 50_000,
    isOffline = false,
  } = {}) {
    await session.send('Network.emulateNetworkConditions', {
      offline: isOffline,
      packetLoss: isOffline ? 100 : 0,
      latency: 10,
      uploadThroughput: uplinkKbps * 125,
      downloadThroughput: downlinkKbps * 125,
      packetQueueLength: 50,
    });
  }
  await session.send('Network.enable');
  await shapeNetwork();
  return shapeNetwork;
}

/**
 * Whether a video on the page shows the green picture of Chromium's synthetic camera. A frame count
 * cannot tell: a VP8 decoder sometimes turns ciphertext into a frame of noise.
 */
export function isCameraPictureVisible(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('video')].some((video) => {
      const context = new OffscreenCanvas(16, 16).getContext('2d')!;
      context.drawImage(video, 0, 0, 16, 16);
      const { data } = context.getImageData(0, 0, 16, 16);
      const greenPixels = data.filter(
        (red, index) =>
          index % 4 === 0 &&
          red < 30 &&
          Math.abs(data[index + 1]! - 135) < 30 &&
          data[index + 2]! < 30,
      );
      return greenPixels.length > (16 * 16) / 2;
    }),
  );
}
