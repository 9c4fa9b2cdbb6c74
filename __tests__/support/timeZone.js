/**
 * Runs each test of the enclosing file or `describe` block in the IANA zone `timeZone`. The file
 * needs the docblock pragma `@jest-environment ./__tests__/support/timeZoneEnvironment.js`.
 * `timeZone` is not yet in effect at module level, so parse local times inside tests.
 */
export function setTimeZoneBeforeEach(timeZone) {
  beforeEach(() => globalThis.setProcessTimeZone(timeZone));
  afterEach(() => globalThis.setProcessTimeZone());
}
