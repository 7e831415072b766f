import { execFileSync } from 'node:child_process';
import { globSync, readFileSync, statSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];

export interface Bundle {
  platform: string;
  megabytes: number;
  sourcePaths: string[];
}

/** Exports the production Hermes bytecode of each platform, with source maps. */
export function exportBundles(): Bundle[] {
  const platformOptions = PLATFORMS.map((platform) => `--platform=${platform}`);
  execFileSync(
    'expo',
    ['export', '--source-maps', `--output-dir=${OUTPUT_DIRECTORY}`, ...platformOptions],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    },
  );
  return PLATFORMS.map((platform) => {
    const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
    if (!bundlePath) throw new Error(`The export has no Hermes bundle for ${platform}`);
    const sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
    return { platform, megabytes: statSync(bundlePath).size / 1e6, sourcePaths };
  });
}
