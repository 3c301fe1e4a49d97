import { createPrivateKey, X509Certificate } from 'node:crypto';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import type { Settings } from '../dependencies.ts';
import {
  commaSeparatedListSchema,
  createFileSchema,
  type EnvironmentReader,
} from './environment.ts';

const tlsSchema = z
  .object({
    TLS_CERTIFICATE_FILE: createFileSchema('a PEM certificate chain', (content) => {
      // `X509Certificate` also accepts DER, and reads only the first certificate.
      createSecureContext({ cert: content });
      return { content, certificate: new X509Certificate(content) };
    }),
    TLS_KEY_FILE: createFileSchema('a PEM private key without a passphrase', (content) => ({
      content,
      key: createPrivateKey(content),
    })),
  })
  .refine((tls) => tls.TLS_CERTIFICATE_FILE.certificate.checkPrivateKey(tls.TLS_KEY_FILE.key), {
    path: ['TLS_KEY_FILE'],
    error: 'does not match the first certificate of TLS_CERTIFICATE_FILE',
  });

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges, separated by commas',
);
const proxySchema = z.object({
  TRUSTED_PROXIES: commaSeparatedListSchema.pipe(z.array(proxyAddressSchema).min(1)),
});

export function loadTransport(reader: EnvironmentReader): Pick<Settings, 'tls' | 'trustedProxies'> {
  const initialErrorCount = reader.errorMessages.length;
  const tls = reader.readOptionalGroup(tlsSchema);
  const proxy = reader.readOptionalGroup(proxySchema);
  // Behind a proxy that is not trusted, all members would share one address's rate limits.
  if (!tls && !proxy && reader.errorMessages.length === initialErrorCount) {
    reader.errorMessages.push(
      'TRUSTED_PROXIES: is missing; without a proxy, set TLS_CERTIFICATE_FILE and TLS_KEY_FILE',
    );
  }
  return {
    tls: tls && { cert: tls.TLS_CERTIFICATE_FILE.content, key: tls.TLS_KEY_FILE.content },
    trustedProxies: proxy?.TRUSTED_PROXIES ?? [],
  };
}
