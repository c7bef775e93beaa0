export const FAILURE_REASONS = ['server', 'checksum', 'storage'];

export class DownloadError extends Error {
  /** `reason` is one of FAILURE_REASONS, or 'connection', which only interrupts a download. */
  constructor(reason, message) {
    super(message);
    this.name = 'DownloadError';
    this.reason = reason;
  }
}
