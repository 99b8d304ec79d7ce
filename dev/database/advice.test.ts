import {adviceFor} from './advice';

test.each([
  [
    {code: 'ECONNREFUSED', message: ''},
    'Cannot use PostgreSQL at localhost:5432 (ECONNREFUSED). Start it',
  ],
  [
    {message: 'SASL: client password must be a string'},
    'wants the password of "me"',
  ],
  [{code: '28P01', message: ''}, 'wants the password of "me"'],
  [{code: '28000', message: ''}, 'createuser --createdb me'],
  [{code: '42501', message: ''}, 'ALTER ROLE "me" CREATEDB'],
])('%j is explained, without the password', (error, expected) => {
  const advice = adviceFor(
    error,
    'postgres://me:hunter2@localhost:5432/postgres',
  );
  expect(advice).toContain(expected);
  expect(advice).not.toMatch(/hunter2|\n/);
});
