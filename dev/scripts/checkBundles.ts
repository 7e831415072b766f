/** Fails when the iOS or Android bundle contains a file from dev/. */
import { exportBundles } from './exportBundles';

for (const { platform, megabytes, sourcePaths } of exportBundles()) {
  const ownPaths = sourcePaths.filter((path) => !path.includes('node_modules'));
  if (!ownPaths.some((path) => path.endsWith('src/App.tsx'))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const devPaths = ownPaths.filter((path) => /(^|\/)dev\//.test(path));
  if (devPaths.length > 0)
    throw new Error(`The ${platform} bundle contains ${devPaths.join(', ')}`);
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, nothing from dev/`);
}
