/** A write to the device failed, so nothing may say that it was saved. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}
