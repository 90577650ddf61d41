import { DateTime } from 'luxon';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { getFormatters } from '../formatters';

describe('formatTime', () => {
  it('gives ASCII digits on an engine that ignores numberingSystem', () => {
    const spy = vi.spyOn(DateTime.prototype, 'toLocaleString').mockReturnValue('١١:٥٩ م');
    onTestFinished(() => spy.mockRestore());
    expect(getFormatters('ar').formatTime('2030-01-15T23:59:00Z')).toBe('11:59 م');
  });
});
