/** A replacement for the `rate-limits` module that refuses nothing. */
export function createRateLimits() {
  return { consume: () => Promise.resolve(), refund: () => Promise.resolve() };
}
