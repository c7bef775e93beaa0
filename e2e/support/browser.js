import { execSync } from 'node:child_process';

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser', { encoding: 'utf8' }).trim(),
  // The map needs WebGL2 on machines without a GPU.
  args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
};
