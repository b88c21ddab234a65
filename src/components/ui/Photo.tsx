import { createContext, useContext, useEffect, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

/** Fetches a picture with the user's token, and gives the `uri` of a copy that sign-out wipes. */
export const PhotoLoader = createContext<(url: string) => Promise<string | undefined>>(
  async () => undefined,
);

/**
 * Covers its parent once it has loaded, so the parent's own content is the placeholder. `url` is an
 * address from the server, or the `uri` of a file on this device.
 */
export function Photo({ url }: { url: string }) {
  const load = useContext(PhotoLoader);
  const [copy, setCopy] = useState<{ url: string; uri?: string }>();
  const isRemote = url.startsWith('/');

  useEffect(() => {
    let wanted = isRemote;
    if (wanted) void load(url).then((uri) => wanted && setCopy({ url, uri }));
    return () => {
      wanted = false;
    };
  }, [load, url, isRemote]);

  const uri = isRemote ? copy?.url === url && copy.uri : url;
  if (!uri) return null;
  return <Image aria-hidden testID="photo" source={{ uri }} style={StyleSheet.absoluteFill} />;
}
