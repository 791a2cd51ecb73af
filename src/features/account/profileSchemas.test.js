import { teacherDetailsSchema, teachingSchema } from './profileSchemas';

const { displayName, phone } = teacherDetailsSchema.fields;

describe('profileSchemas', () => {
  it.each(['021 123 4567', '(09) 555-0123', '+64 21 1234567'])(
    'accepts the phone number %s',
    (text) => {
      expect(phone.isValidSync(text)).toBe(true);
    },
  );

  it.each(['555 0123', 'call me', ' '])('refuses the phone number %j', (text) => {
    expect(phone.isValidSync(text)).toBe(false);
  });

  it.each(['Mānia O’Brien', "Fa'afetai", '王芳'])('keeps the name %s', (name) => {
    expect(displayName.validateSync(name)).toBe(name);
  });

  it('requires a registration number when qualified', () => {
    expect(teachingSchema.isValidSync({ sectors: ['ece'], qualified: true })).toBe(false);
  });

  it('requires no registration number when unqualified', () => {
    expect(teachingSchema.isValidSync({ sectors: ['ece'], qualified: false })).toBe(true);
  });
});
