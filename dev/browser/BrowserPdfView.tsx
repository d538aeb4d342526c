import { useEffect, useEffectEvent, useRef, type ReactElement, type UIEvent } from 'react';

import type { PdfViewProps } from '@platform';

import { renderPdf } from './renderPdf';

export function BrowserPdfView({ source, onPageChange, onError }: PdfViewProps): ReactElement {
  const containerRef = useRef<HTMLDivElement>(null);
  const file = 'uri' in source ? source.uri : source.blob;

  const showPages = useEffectEvent((pages: HTMLCanvasElement[]) => {
    containerRef.current?.replaceChildren(...pages);
    onPageChange(1, pages.length);
  });
  const reportError = useEffectEvent((error: Error) =>
    onError(error.name === 'PasswordException' ? 'password' : 'unreadable'),
  );

  useEffect(() => {
    let isCurrent = true;
    renderPdf(file).then(
      pages => isCurrent && showPages(pages),
      (error: Error) => isCurrent && reportError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [file]);

  function reportPage({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, scrollHeight, clientHeight, childElementCount } = currentTarget;
    const scrolledFraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange(1 + Math.round(scrolledFraction * (childElementCount - 1)), childElementCount);
  }

  return (
    <div
      ref={containerRef}
      data-testid="pdf-view"
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
      onScroll={reportPage}
    />
  );
}
