/** Exports the iOS and Android Hermes bundles, and fails when one contains a file from dev/. */
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

execFileSync(
  'expo',
  [
    'export',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
  ],
  {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
  },
);

for (const platform of PLATFORMS) {
  const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
  if (!bundlePath) throw new Error(`The export has no Hermes bundle for ${platform}`);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  if (!ownSources.some((source) => source.endsWith('src/App.tsx'))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const devSources = ownSources.filter((source) => /(^|\/)dev\//.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB, nothing from dev/`);
}
