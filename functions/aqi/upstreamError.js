/**
 * An expected failure of an upstream. Its message is safe to log and to return: it never quotes
 * the URL, the response body or another error's message, which can hold a key or a coordinate.
 */
export class UpstreamError extends Error {
  name = 'UpstreamError';

  constructor(message, { httpStatus } = {}) {
    super(message);
    this.httpStatus = httpStatus;
  }
}

/** The client sent no request, because of a limit that applies to the whole upstream. */
export class ThrottledError extends UpstreamError {}
