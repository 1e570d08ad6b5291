const fs = require('node:fs');
const path = require('node:path');

const { runExpo } = require('../harness/expo');
const { BUILD_DIRECTORY } = require('../harness/paths');

const API_URL = 'https://api.lotbook.example';
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');
const MAX_BUNDLE_BYTES = 5_000_000;

function readOutputFile(relativePath) {
  return fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

beforeAll(() =>
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
    EXPO_PUBLIC_API_URL: API_URL,
  }),
);

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bytecode;
  let sourcePaths;

  beforeAll(() => {
    const bundlePath = JSON.parse(readOutputFile('metadata.json')).fileMetadata[platform].bundle;
    bytecode = readOutputFile(bundlePath);
    sourcePaths = JSON.parse(readOutputFile(`${bundlePath}.map`)).sources;
  });

  it("contains the phone's services", () => {
    expect(sourcePaths).toContain('/src/device/index.js');
  });

  it('contains nothing from dev/', () => {
    expect(sourcePaths.filter((sourcePath) => sourcePath.startsWith('/dev/'))).toEqual([]);
  });

  it('contains EXPO_PUBLIC_API_URL', () => {
    expect(bytecode.includes(API_URL)).toBe(true);
  });

  it('is at most 5 MB of Hermes bytecode', () => {
    expect(bytecode.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});
