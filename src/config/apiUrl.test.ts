import { parseReleaseApiUrl } from './apiUrl';

it.each([undefined, '', 'http://api.example.com'])('refuses the release API URL %j', (url) => {
  expect(() => parseReleaseApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
});

it('removes a trailing slash', () => {
  expect(parseReleaseApiUrl('https://api.example.com/')).toBe('https://api.example.com');
});
