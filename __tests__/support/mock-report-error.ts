// Tests cause failures on purpose, and assert on the calls instead of printing them.
jest.mock('@/lib/errors/report-error');
