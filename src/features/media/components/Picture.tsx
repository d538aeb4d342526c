import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

interface PictureProps {
  /** A stored file or a `data:` URI. Android would copy a server URL to its own disk cache. */
  uri: string | undefined;
  fit: 'cover' | 'contain';
  /** Omitted when the control around the picture has the label. */
  label?: string;
}

/** Fills its parent. */
export function Picture({ uri, fit, label }: PictureProps): ReactElement | null {
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      resizeMode={fit}
      fadeDuration={0}
      accessible={label !== undefined}
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  );
}
