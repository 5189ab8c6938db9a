import { reportError } from '@/lib/errors/report-error';

jest.unmock('@/lib/errors/report-error');

test('reportError logs the operation with the original error', () => {
  const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = new Error('Disk full');

  reportError('write toranj.favorites', error);

  expect(consoleWarn).toHaveBeenCalledWith('Failed to write toranj.favorites', error);
});
