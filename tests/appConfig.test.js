import { spawnSync } from 'node:child_process';

// Babel rewrites EXPO_PUBLIC_ variables, so the file runs in plain Node, as Expo's CLI runs it.
function evaluateConfig(env) {
  const script = "require('./app.config.js')({ config: {} })";
  return spawnSync(process.execPath, ['--eval', script], { env, encoding: 'utf8' });
}

it.each([
  { EAS_BUILD_PROFILE: 'production' },
  { EAS_BUILD_PROFILE: 'preview', EXPO_PUBLIC_API_URL: 'http://api.example' },
  { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://' },
])('refuses a release with %j', (environment) => {
  expect(evaluateConfig(environment).stderr).toContain(
    'Error: A release needs an https:// address',
  );
});

it.each([
  { EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_API_URL: 'https://api.example' },
  { EAS_BUILD_PROFILE: 'development' },
])('accepts a build with %j', (environment) => {
  expect(evaluateConfig(environment).status).toBe(0);
});
