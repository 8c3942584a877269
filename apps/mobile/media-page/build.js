const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const { buildSync } = require('esbuild');

const ENTRY_PATH = require.resolve('./index.ts');
const OUTPUT_PATH = path.join(path.dirname(ENTRY_PATH), 'bundle.generated.js');

// The page reaches only the relay, whose address it is given at run time.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "style-src 'unsafe-inline'",
  'worker-src blob:',
  'connect-src http: https: ws: wss:',
].join('; ');

/** Writes the page as one HTML string that Metro can import. Each Metro config calls this. */
function buildMediaPage() {
  const frameWorkerSource = readFileSync(require.resolve('livekit-client/e2ee-worker'), 'utf8');
  const { outputFiles } = buildSync({
    entryPoints: [ENTRY_PATH],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome100'],
    define: { FRAME_WORKER_SOURCE: JSON.stringify(frameWorkerSource) },
  });
  const mediaPageHtml = `<!doctype html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>html, body { height: 100%; margin: 0; overflow: hidden; background: transparent }</style>
</head><body><script>${outputFiles[0].text}</script></body></html>`;

  const source = `module.exports = ${JSON.stringify({ mediaPageHtml, frameWorkerSource })};\n`;
  // An identical write would make a running Metro reload the app.
  if (!existsSync(OUTPUT_PATH) || readFileSync(OUTPUT_PATH, 'utf8') !== source) {
    writeFileSync(OUTPUT_PATH, source);
  }
}

module.exports = { buildMediaPage };
