import type * as Pdfjs from 'pdfjs-dist';

const libraryUrl = '/preview/pdfjs';

/** Metro cannot bundle pdf.js (it uses `import.meta`), so the browser loads it as a module. */
async function loadPdfjs(): Promise<typeof Pdfjs> {
  await new Promise((resolve, reject) => {
    const script = document.createElement('script');
    Object.assign(script, {
      type: 'module',
      src: `${libraryUrl}/build/pdf.min.mjs`,
      onload: resolve,
      onerror: reject,
    });
    document.head.append(script);
  });
  const { pdfjsLib } = window as unknown as { pdfjsLib: typeof Pdfjs };
  pdfjsLib.GlobalWorkerOptions.workerSrc = `${libraryUrl}/build/pdf.worker.min.mjs`;
  return pdfjsLib;
}

async function renderPage(page: Pdfjs.PDFPageProxy): Promise<HTMLCanvasElement> {
  const scale =
    (window.innerWidth * window.devicePixelRatio) / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 10px';
  const canvasContext = canvas.getContext('2d') as CanvasRenderingContext2D;
  await page.render({ canvasContext, viewport }).promise;
  return canvas;
}

/** Returns one canvas per page of the PDF in `source`, a URI or a blob. */
export async function renderPdf(source: string | Blob): Promise<HTMLCanvasElement[]> {
  const pdfjs = await loadPdfjs();
  const file = typeof source === 'string' ? await fetch(source) : source;
  const loadingTask = pdfjs.getDocument({
    data: await file.arrayBuffer(),
    standardFontDataUrl: `${libraryUrl}/standard_fonts/`,
  });
  try {
    const pdf = await loadingTask.promise;
    const canvases = [];
    for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
      canvases.push(await renderPage(await pdf.getPage(pageNumber)));
    }
    return canvases;
  } finally {
    await loadingTask.destroy();
  }
}
