const SET_URL = 'DATABASE_URL in dev/.env (see dev/.env.example)';

/** One line on what to do about a failure to create a database. */
export function adviceFor(error: unknown, url: string): string {
  const {code, message} = error as NodeJS.ErrnoException;
  const {host, username: role} = new URL(url);

  if (code === '28P01' || /password/i.test(message)) {
    return `PostgreSQL wants the password of "${role}". Put it in ${SET_URL}.`;
  }
  if (code === '28000') {
    return `PostgreSQL does not know the role "${role}". Run "createuser --createdb ${role}" as its administrator, or set ${SET_URL}.`;
  }
  if (code === '42501') {
    return `The role "${role}" may not create databases. Run 'ALTER ROLE "${role}" CREATEDB' as PostgreSQL's administrator.`;
  }
  return `Cannot use PostgreSQL at ${host} (${message || code}). Start it, or set ${SET_URL}.`;
}
