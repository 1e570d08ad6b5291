import { getErrorMessage } from './errorMessages';
import { i18n } from './i18n';
import { ApiError, NetworkError } from '../api/errors';

const t = i18n.getFixedT('en');

describe('getErrorMessage', () => {
  it.each([
    [new NetworkError(), 'Can’t reach the server.'],
    [new ApiError({ status: 401, code: 'invalid_code' }), 'That code is wrong or has expired.'],
    [new ApiError({ status: 409, code: 'last_owner' }), 'A business needs an owner.'],
    [new ApiError({ status: 418, code: 'code_of_a_later_server' }), 'Something went wrong.'],
    [new TypeError('undefined is not a function'), 'Something went wrong.'],
  ])('words %p as %j', (error, expected) => {
    expect(getErrorMessage(t, error)).toContain(expected);
  });

  it.each([
    [null, 'a minute'],
    [30, 'a minute'],
    [841, '15 minutes'],
    [72_000, '20 hours'],
  ])('words a 429 with retryAfterSeconds %p as a wait of %s', (retryAfterSeconds, expected) => {
    const error = new ApiError({ status: 429, code: 'too_many_attempts', retryAfterSeconds });

    expect(getErrorMessage(t, error)).toMatch(new RegExp(`^Try again later.* about ${expected}.$`));
  });
});
