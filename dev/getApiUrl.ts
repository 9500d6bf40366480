const DEFAULT_API_PORT = '8000';

/** Returns the address of the API that `npm run dev` starts on the bundler's `hostname`. */
export function getApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}
