import { useState, type ReactNode } from 'react';
import { Image, type ImageProps } from 'react-native';
import { useDevice } from '../platform/services.tsx';

interface RemoteImageProps extends Pick<ImageProps, 'style' | 'resizeMode'> {
  /** Absolute, or a path on the API's server. */
  url: string | undefined;
  /** Shown when there is no `url`, or when it fails to load. */
  fallback: ReactNode;
}

/** Decorative: the text beside it names what it shows. */
export function RemoteImage({ url, fallback, ...props }: RemoteImageProps): ReactNode {
  const { apiUrl } = useDevice().settings;
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!url || url === failedUrl) return fallback;
  const uri = url.startsWith('/') ? apiUrl + url : url;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      resizeMode="contain"
      onError={() => setFailedUrl(url)}
      {...props}
    />
  );
}
