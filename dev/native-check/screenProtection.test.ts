import { readProjectFile } from './tools';

// Only a phone can show the blocked screenshot. These tests check what Android requires for it.
describe('acceptance check 12: screen protection', () => {
  test('MainActivity sets FLAG_SECURE before its first frame', () => {
    const source = readProjectFile('android/app/src/main/java/app/porchlight/MainActivity.kt');

    expect(source).toMatch(/^ +window\.addFlags\([\w.]+\.FLAG_SECURE\)$.*^ +super\.onCreate/ms);
  });

  test('the manifest declares no activity but MainActivity', () => {
    const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

    const activities = manifest.matchAll(/<activity\s[^>]*?android:name="([^"]+)"/g);

    expect(Array.from(activities, ([, name]) => name)).toEqual(['.MainActivity']);
  });
});
