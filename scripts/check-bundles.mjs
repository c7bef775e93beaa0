// Checks the output of `expo export --source-maps`: no dev/ module, and bytecode within its budget.

import { readFileSync, statSync } from 'node:fs';

const MAX_BYTECODE_BYTES = 7_000_000;
const DEV_MODULE_PATTERN = /^\/?(dev|tests|e2e)\//;

const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modulePaths = sources.map((source) => source.replace(process.cwd(), ''));
  const devModulePaths = modulePaths.filter((path) => DEV_MODULE_PATTERN.test(path));
  const sizeBytes = statSync(bundlePath).size;

  if (!modulePaths.includes('/App.js')) {
    throw new Error(
      `${platform}: the source map does not list /App.js, so its paths cannot be checked.`,
    );
  }
  if (devModulePaths.length > 0) {
    throw new Error(`${platform}: the bundle contains ${devModulePaths.join(', ')}.`);
  }
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(`${platform}: ${sizeBytes} bytes exceed the limit of ${MAX_BYTECODE_BYTES}.`);
  }
  console.log(`${platform}: ${sizeBytes} bytes, ${modulePaths.length} modules, none from dev/`);
}
