// Generates the native projects in a temporary directory and checks their configuration.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'siang-native-'));

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function checkAndroidProject(): void {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const configChanges = /android:configChanges="(.*?)"/.exec(manifest)?.[1]?.split('|') ?? [];
  for (const name of [
    'density',
    'orientation',
    'screenLayout',
    'screenSize',
    'smallestScreenSize',
  ]) {
    assert(configChanges.includes(name), `configChanges lacks ${name}: ${configChanges}`);
  }
  assert.match(manifest, /android:resizeableActivity="true"/);
  assert.match(manifest, /android:screenOrientation="unspecified"/);

  // A blocked permission has a tools:node attribute and does not match.
  const permissionMatches = manifest.matchAll(/<uses-permission android:name="([\w.]+)"\/>/g);
  assert.deepEqual(
    Array.from(permissionMatches, (match) => match[1]),
    ['android.permission.INTERNET', 'android.permission.VIBRATE'],
  );
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
}

function checkIosProject(): void {
  const infoPlist = readProjectFile('ios/Siang/Info.plist');
  assert.match(infoPlist, /<key>UIRequiresFullScreen<\/key>\s*<false\/>/);
  assert.match(infoPlist, /UIInterfaceOrientationLandscapeLeft/);
  // expo-dev-client adds this key, and a build phase that removes it from a release build.
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), ['NSLocalNetworkUsageDescription']);
}

try {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execSync('npx expo prebuild --no-install', { cwd: projectDirectory, stdio: 'inherit' });
  checkAndroidProject();
  checkIosProject();
  console.log('The native configuration is as expected.');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
