import createAppConfig from './app.config';

function setEnvironment(variables: Partial<NodeJS.ProcessEnv>): void {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development', ...variables });
}

describe('app config', () => {
  it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'refuses the API address %p in a production bundle',
    (apiUrl) => {
      setEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

      expect(createAppConfig).toThrow(/EXPO_PUBLIC_API_URL/);
    },
  );

  it.each(['preview', 'production'])('refuses a missing API address in a %s build', (profile) => {
    setEnvironment({ EAS_BUILD_PROFILE: profile });

    expect(createAppConfig).toThrow(/EXPO_PUBLIC_API_URL/);
  });

  it('passes an HTTPS API address to the app', () => {
    setEnvironment({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://api.example.com' });

    expect(createAppConfig().extra?.apiUrl).toBe('https://api.example.com');
  });

  it('needs no API address in a development build', () => {
    setEnvironment({ EAS_BUILD_PROFILE: 'development' });

    expect(createAppConfig).not.toThrow();
  });
});
