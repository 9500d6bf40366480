import { readDatabaseUrl, readPort } from './settings';

describe('readDatabaseUrl', () => {
  it('names the development database when the address has no name', () => {
    const environment = { DATABASE_URL: 'postgresql://ada:secret@db:5433' };

    expect(readDatabaseUrl(environment, true)).toBe(
      'postgresql://ada:secret@db:5433/tickertile_dev',
    );
  });

  it('uses another database without the feed', () => {
    const environment = { DATABASE_URL: 'postgresql://db/stocks?sslmode=disable' };

    expect(readDatabaseUrl(environment, false)).toBe(
      'postgresql://db/stocks_no_feed?sslmode=disable',
    );
  });

  it('keeps the feed out of the database of imported files', () => {
    const environment = { DATABASE_URL: 'postgresql://db/stocks_no_feed' };

    expect(readDatabaseUrl(environment, true)).toBe('postgresql://db/stocks');
  });

  it('reopens the database of imported files when the address already names it', () => {
    const environment = { DATABASE_URL: 'postgresql://db/stocks_no_feed' };

    expect(readDatabaseUrl(environment, false)).toBe('postgresql://db/stocks_no_feed');
  });

  it('refuses an address of another kind', () => {
    expect(() => readDatabaseUrl({ DATABASE_URL: 'localhost:5432' }, true)).toThrow('DATABASE_URL');
  });
});

describe('readPort', () => {
  it('prefers the environment to the default', () => {
    expect(readPort({ API_PORT: '9000' }, 'API_PORT')).toBe(9000);
  });

  it.each(['http', '0', '70000'])('refuses %s, naming the variable', (value) => {
    expect(() => readPort({ API_PORT: value }, 'API_PORT')).toThrow('API_PORT');
  });
});
