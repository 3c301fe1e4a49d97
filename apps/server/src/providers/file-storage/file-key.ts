// A segment cannot start with a dot, which excludes `.` and `..`.
const SEGMENT_PATTERN = /^[\w-][\w.-]*$/;

/** Throws unless `key` is a relative path that names the same file on disk and in S3. */
export function assertValidFileKey(key: string): void {
  if (!key.split('/').every((segment) => SEGMENT_PATTERN.test(segment))) {
    throw new RangeError(
      `key ${JSON.stringify(key)} has a segment that does not match ${SEGMENT_PATTERN.source}`,
    );
  }
}
