import { setOperatingSystem } from '@test-utils/nativeLibraries';

import { act, render, screen } from '@testing-library/react-native';

import { PdfView } from './PdfView';
import { VideoView } from './VideoView';

const getNativeProps = () => screen.root.props;

describe('VideoView', () => {
  const source = { url: 'https://family.test/1', headers: { Authorization: 'Bearer token' } };

  test('streams with credentials, and without a cache, controls or AirPlay', () => {
    render(<VideoView source={source} />);

    expect(getNativeProps()).toMatchObject({
      source: {
        uri: 'https://family.test/1',
        headers: { Authorization: 'Bearer token' },
        shouldCache: false,
      },
      controls: false,
      allowsExternalPlayback: false,
    });
  });

  test('reports a playback error', () => {
    const onError = jest.fn();
    render(<VideoView source={source} onError={onError} />);

    getNativeProps().onError({ error: { errorCode: '22004' } });

    expect(onError.mock.calls).toEqual([[]]);
  });
});

describe('PdfView', () => {
  async function renderPdf(source) {
    const handlers = { onError: jest.fn(), onPageChange: jest.fn() };
    render(<PdfView source={source} {...handlers} />);
    await act(async () => {});
    return handlers;
  }

  test('reports the first page after loading', async () => {
    const { onPageChange } = await renderPdf({ uri: 'file:///1.pdf' });

    getNativeProps().onLoadComplete(4);

    expect(onPageChange.mock.calls).toEqual([[1, 4]]);
  });

  test.each([
    ['Password required or incorrect password.', 'password'],
    ['Load pdf failed. path=/1.pdf', 'unreadable'],
  ])('reports "%s" as %s', async (message, reason) => {
    const { onError } = await renderPdf({ uri: 'file:///1.pdf' });

    getNativeProps().onError(new Error(message));

    expect(onError.mock.calls).toEqual([[reason]]);
  });

  test('Android renders a blob through its content URI', async () => {
    jest.spyOn(URL, 'createObjectURL').mockReturnValueOnce('content://app.porchlight.blobs/1');

    await renderPdf({ blob: new Blob() });

    expect(getNativeProps()).toMatchObject({
      source: { uri: 'content://app.porchlight.blobs/1', cache: false },
      trustAllCerts: false,
    });
  });

  test('iOS renders a blob through a data URI that the library does not save', async () => {
    setOperatingSystem('ios');
    globalThis.FileReader = class {
      result = 'data:application/pdf;base64,JVBERg==';
      readAsDataURL = () => this.onload();
    };

    await renderPdf({ blob: new Blob() });

    expect(getNativeProps().source.uri).toBe('data:application/octet-stream;base64,JVBERg==');
  });
});
