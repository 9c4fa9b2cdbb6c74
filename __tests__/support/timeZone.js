/** Runs each test of the enclosing file or `describe` block in the IANA zone `timeZone`. */
export function setTimeZoneBeforeEach(timeZone) {
  beforeEach(() => globalThis.setProcessTimeZone(timeZone));
  afterEach(() => globalThis.setProcessTimeZone());
}
