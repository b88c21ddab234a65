import type { FastifyRequest } from 'fastify';

const always = {
  'x-content-type-options': 'nosniff',
  'cross-origin-resource-policy': 'same-origin',
};

// Without includeSubDomains: the school's other sites are not ours to decide for.
const underHttps = { ...always, 'strict-transport-security': 'max-age=31536000' };

/** What every reply carries. The API and the browser app each add their own content policy. */
export function securityHeaders(request: FastifyRequest, publicUrl = ''): Record<string, string> {
  return publicUrl.startsWith('https:') || request.protocol === 'https' ? underHttps : always;
}
