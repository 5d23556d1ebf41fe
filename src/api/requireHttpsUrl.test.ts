import { requireHttpsUrl } from './requireHttpsUrl';

test('an HTTPS URL is returned without its trailing slash', () => {
  expect(requireHttpsUrl('https://api.example.com/')).toBe('https://api.example.com');
});

test.each([undefined, '', 'https://', 'http://api.example.com', 'api.example.com'])(
  'the API URL %p is refused',
  (apiUrl) => {
    expect(() => requireHttpsUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  },
);
