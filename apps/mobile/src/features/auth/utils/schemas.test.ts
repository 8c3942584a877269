import { emailConfirmationSchema, resetCodeSchema } from './schemas';

it.each([
  ' ana.lima@agency.example ',
  'ana. lima@agency. example. ',
  'Ana Lima <ana.lima@agency.example>;',
  'mailto:ana.lima@agency.example',
  '\u202aana.lima＠agency.example\u202c',
])('reads the e-mail address in %p', (email) => {
  expect(resetCodeSchema.parse({ email })).toEqual({ email: 'ana.lima@agency.example' });
});

it('rejects an e-mail address with a space between two words', () => {
  expect(resetCodeSchema.safeParse({ email: 'ana lima@agency.example' }).success).toBe(false);
});

it.each(['042 197', 'Your code is 042197.', '٠٤٢١٩٧', '０４２１９７'])(
  'reads the code in %p',
  (code) => {
    expect(emailConfirmationSchema.parse({ code })).toEqual({ code: '042197' });
  },
);
