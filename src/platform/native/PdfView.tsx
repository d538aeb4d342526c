import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfViewProps } from '@platform';

const FIT_WIDTH = 0;

/** Returns a URI that react-native-pdf renders without writing a file. */
function createMemoryUri(blob: Blob): Promise<string> {
  // Android serves this content:// URI through the manifest's BlobProvider.
  if (Platform.OS === 'android') return Promise.resolve(URL.createObjectURL(blob));
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    // The library saves an application/pdf data URI to disk. Its patch decodes any other in memory.
    reader.onload = () =>
      resolve(String(reader.result).replace(/^data:[^,]*/, 'data:application/octet-stream;base64'));
    reader.onerror = () => reject(new Error(`FileReader failed for a blob of size=${blob.size}`));
    reader.readAsDataURL(blob);
  });
}

export function PdfView({ source, onPageChange, onError }: PdfViewProps): ReactElement | null {
  const blob = 'blob' in source ? source.blob : null;
  const [memoryUri, setMemoryUri] = useState<string | null>(null);
  const reportUnreadable = useEffectEvent(() => onError('unreadable'));

  useEffect(() => {
    if (blob) createMemoryUri(blob).then(setMemoryUri, () => reportUnreadable());
  }, [blob]);

  const uri = 'uri' in source ? source.uri : memoryUri;
  if (uri === null) return null;
  return (
    <Pdf
      // Without cacheFileName, the library hashes the whole URI in JavaScript.
      source={{ uri, cache: false, cacheFileName: 'unused.pdf' }}
      trustAllCerts={false}
      enableTextSelection={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      renderActivityIndicator={() => <View />}
      onLoadComplete={pageCount => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={error => onError(/password/i.test(error.message) ? 'password' : 'unreadable')}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
