// Exports the iOS and Android production bundles and checks what they contain.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|src\/testing)\/|@dev-plugins|react-native-web\//;
// Ionicons, three weights of Inter, and two each of Noto Sans and Sarabun.
const EXPECTED_FONT_COUNT = 8;

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string; assets: { ext: string }[] }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeOption =
  process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`npx expo export --source-maps --output-dir ${OUTPUT_DIRECTORY} ${bytecodeOption}`, {
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  stdio: 'inherit',
});

const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of ['ios', 'android'] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);

  assert(sources.includes('/src/App.tsx'), `the ${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.equal(assets.filter((asset) => asset.ext === 'ttf').length, EXPECTED_FONT_COUNT);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
