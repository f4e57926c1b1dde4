import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

interface PrivateImageProps extends Pick<ImageProps, 'contentFit' | 'onError' | 'onLoad' | 'style'> {
  uri: string;
  /** Empty for a decorative image. */
  label: string;
}

/** The app's only use of expo-image, whose default disk cache would keep a copy of a deleted scan. */
export function PrivateImage({ uri, label, ...props }: PrivateImageProps): ReactElement {
  return <Image {...props} source={{ uri }} accessible={label !== ''} accessibilityLabel={label} cachePolicy="none" />;
}
