import {
  MAX_BUSINESS_NAME_LENGTH,
  MAX_REGISTRATION_NO_LENGTH,
  parseApplication,
  parseCode,
  parseEmail,
} from './accountInput';

describe('parseEmail', () => {
  it.each([' Sales@Dealer.example ', 'ｓａｌｅｓ＠dealer．example', 'sales@dealer。example'])(
    'normalizes %j',
    (text) => {
      expect(parseEmail(text)).toEqual({ email: 'sales@dealer.example' });
    },
  );

  it('requires an address', () => {
    expect(parseEmail('  ')).toEqual({ error: 'required' });
  });

  it.each([
    'sales',
    'sales@dealer',
    'sales@dealer..example',
    'sales @dealer.example',
    'a@dealer.example,b@dealer.example',
    `${'a'.repeat(250)}@dealer.example`,
  ])('rejects %j', (text) => {
    expect(parseEmail(text)).toEqual({ error: 'invalid' });
  });
});

describe('parseCode', () => {
  it.each(['123456', '123 456', '123-456', '１２３４５６', 'Code 123456 expires in 10 minutes'])(
    'extracts the code from %j',
    (text) => {
      expect(parseCode(text)).toBe('123456');
    },
  );

  it.each([
    ['a digit typed after a partial code', '123', '1234', '1234'],
    ['a deleted digit', '123456', '12345', '12345'],
    ['a digit typed after a complete code', '123456', '1234569', '9'],
    ['a code pasted after a complete code', '123456', '123456987 654', '987654'],
    ['a code pasted after a partial code', '12', '12987654', '987654'],
  ])('handles %s', (_, previousCode, text, expected) => {
    expect(parseCode(text, previousCode)).toBe(expected);
  });
});

describe('parseApplication', () => {
  const values = { name: ' Harbour Motors ', registrationNo: ' 201912345k', sectors: ['usedCars'] };

  it('trims the text and upper-cases registrationNo', () => {
    expect(parseApplication(values)).toEqual({
      fields: { name: 'Harbour Motors', registrationNo: '201912345K', sectors: ['usedCars'] },
    });
  });

  it.each([
    ['name', 'required', ' '],
    ['name', 'tooLong', 'x'.repeat(MAX_BUSINESS_NAME_LENGTH + 1)],
    ['registrationNo', 'required', ''],
    ['registrationNo', 'tooLong', '1'.repeat(MAX_REGISTRATION_NO_LENGTH + 1)],
    ['sectors', 'required', []],
  ])('reports %s as %s', (field, expectedError, value) => {
    expect(parseApplication({ ...values, [field]: value })).toEqual({
      errors: { [field]: expectedError },
    });
  });
});
