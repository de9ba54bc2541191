import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_FILES = [
  'server/src/db/generated.ts',
  'server/openapi.json',
  'src/services/api/generated.ts',
  'src/services/realtime/generated.ts',
];

const previousContents = GENERATED_FILES.map((filePath) => readFileSync(filePath, 'utf8'));
execSync('npm run --silent generate:db --prefix server && npm run --silent generate:api', {
  stdio: 'inherit',
});

const staleFiles = GENERATED_FILES.filter(
  (filePath, index) => readFileSync(filePath, 'utf8') !== previousContents[index],
);
if (staleFiles.length > 0) {
  console.error(`These files were stale and have been regenerated: ${staleFiles.join(', ')}`);
  process.exit(1);
}
