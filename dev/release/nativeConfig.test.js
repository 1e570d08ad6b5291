const { runExpo } = require('../harness/expo');

let infoPlist;
let androidManifest;
let gradleProperties;

beforeAll(async () => {
  const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
  const { ios, android } = config._internal.modResults;
  infoPlist = ios.infoPlist;
  androidManifest = android.manifest.manifest;
  gradleProperties = Object.fromEntries(
    android.gradleProperties.map(({ key, value }) => [key, value]),
  );
});

describe('the iOS project', () => {
  it('asks for the camera and the photo library only', () => {
    const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'has its own text for %s',
    (key) => {
      expect(infoPlist[key]).toMatch(/^Lotbook uses/);
    },
  );
});

describe('the Android project', () => {
  it.each([
    'RECORD_AUDIO',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_MEDIA_LOCATION',
  ])('removes the %s permission, whichever library adds it', (permission) => {
    const attributes = androidManifest['uses-permission'].map((element) => element.$);

    expect(attributes).toContainEqual({
      'android:name': `android.permission.${permission}`,
      'tools:node': 'remove',
    });
  });

  it('keeps the token out of system backups', () => {
    expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it("raises AsyncStorage's size limit", () => {
    expect(gradleProperties.AsyncStorage_db_size_in_MB).toBe('512');
  });
});
