import type { Page } from '@playwright/test';

declare function playIntoMicrophone(base64File: string): Promise<void>;

const MICROPHONE_SCRIPT = `{
  const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  let output;
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    const stream = await getUserMedia(constraints);
    for (const track of stream.getAudioTracks()) {
      output ??= new AudioContext().createMediaStreamDestination();
      output.channelCount = 1;
      track.stop();
      stream.removeTrack(track);
      stream.addTrack(output.stream.getAudioTracks()[0].clone());
    }
    return stream;
  };
  window.playIntoMicrophone = async (base64File) => {
    const bytes = Uint8Array.from(atob(base64File), (character) => character.charCodeAt(0));
    const buffer = await output.context.decodeAudioData(bytes.buffer);
    const source = new AudioBufferSourceNode(output.context, { buffer });
    source.connect(output);
    source.start();
    await new Promise((resolve) => (source.onended = resolve));
  };
}`;

/** Call before the page loads. Its microphone is then silent except for `playAudioFile`. */
export async function installScriptedMicrophone(page: Page): Promise<void> {
  await page.addInitScript(`if (navigator.mediaDevices) ${MICROPHONE_SCRIPT}`);
}

/** Resolves when the WAV or FLAC file has finished playing. */
export function playAudioFile(page: Page, file: Buffer): Promise<void> {
  return page.evaluate((base64File) => playIntoMicrophone(base64File), file.toString('base64'));
}
