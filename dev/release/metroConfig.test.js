const { execFileSync } = require('node:child_process');

const { PROJECT_DIRECTORY } = require('../harness/paths');

function getCacheVersion(apiUrl) {
  return execFileSync(process.execPath, ['--print', "require('./metro.config').cacheVersion"], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    encoding: 'utf8',
  });
}

describe("Metro's transform cache", () => {
  it('is not shared between two values of EXPO_PUBLIC_API_URL', () => {
    expect(getCacheVersion('https://staging.example')).not.toBe(
      getCacheVersion('https://production.example'),
    );
  });
});
