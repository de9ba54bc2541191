// Checks the output of `expo export --platform ios --platform android --source-maps`.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 8_000_000;

for (const platform of ['ios', 'android']) {
  const directory = path.join('dist/_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`${directory} has no Hermes bundle`);

  const bundlePath = path.join(directory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes('/app/App.tsx')) throw new Error(`${bundlePath}.map lacks /app/App.tsx`);

  const devSources = sources.filter((source) => /^\/(dev|e2e|server)\//.test(source));
  if (devSources.length > 0) throw new Error(`${bundlePath} contains ${devSources.join(', ')}`);

  const { size } = statSync(bundlePath);
  if (size > MAX_BUNDLE_BYTES) throw new Error(`${bundlePath} has ${size} bytes`);
  console.log(`${platform}: ${size} bytes from ${sources.length} modules, none from dev/`);
}
