/** Runs at launch, on foreground, on reconnect and every minute while online. */
export function resumeDownloads() {
  return async () => {};
}
