import { isLoopbackUrl } from './loopback-url.ts';

test.each(['smtp://localhost', 'smtp://LOCALHOST:25', 'http://127.0.0.1:8080/a', 'smtp://[::1]'])(
  '%s is a loopback URL',
  (url) => {
    expect(isLoopbackUrl(url)).toBe(true);
  },
);

test.each(['smtp://example.com', 'smtp://127.0.0.1.example.com', 'smtp://localhost@example.com'])(
  '%s is not a loopback URL',
  (url) => {
    expect(isLoopbackUrl(url)).toBe(false);
  },
);
