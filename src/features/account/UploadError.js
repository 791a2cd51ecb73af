/** An upload failure detected on the device. */
export class UploadError extends Error {
  constructor(code) {
    super(`Upload failed with code=${code}`);
    this.name = 'UploadError';
    this.code = code;
  }
}
