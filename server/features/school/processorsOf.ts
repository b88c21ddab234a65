import type { Processor } from '../../../src/types/school';
import type { ProviderSettings } from '../../providers/settings';

/** Drops the scheme, port and options of an address such as `turns:host:5349?transport=tcp`. */
function iceHost(address: string): string[] {
  const url = address.replace(/^\w+:/, 'https://');
  return URL.canParse(url) ? [new URL(url).hostname] : [];
}

/** The outside services that these settings send data to. Anyone may read the result. */
export function processorsOf(settings: Partial<ProviderSettings>): Processor[] {
  const { zego, firebase, mail, s3, iceServers = [], turn } = settings;
  // ZEGOCLOUD carries every call once it is set up, so no relay is used beside it.
  const iceUrls = zego ? [] : [...iceServers.flatMap(({ urls }) => urls), ...(turn?.urls ?? [])];

  const processors: Processor[] = [];
  if (zego) processors.push({ kind: 'zegocloud' });
  for (const host of new Set(iceUrls.flatMap(iceHost))) processors.push({ kind: 'turn', host });
  if (firebase) processors.push({ kind: 'firebase' });
  if (mail && 'smtp' in mail) processors.push({ kind: 'mail', host: mail.smtp.host });
  if (s3) processors.push({ kind: 'storage', host: new URL(s3.endpoint).hostname });
  return processors;
}
