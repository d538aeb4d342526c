import './globals';

import { createRoot } from 'react-dom/client';

import { WidePreview } from './panel/WidePreview';
import { startApp } from './startApp';

const root = createRoot(document.getElementById('root') as HTMLElement);
const wideWindow = window.matchMedia('(min-width: 900px)');
const { search } = window.location;

// `login` applies once: a reload must not start another session.
window.history.replaceState(null, '', '/');
wideWindow.addEventListener('change', () => window.location.reload());

if (wideWindow.matches) {
  root.render(<WidePreview initialSearch={search} />);
} else {
  startApp(root, new URLSearchParams(search)).catch((error: Error) => {
    root.render(
      <p className="splash" role="alert">
        {error.message}
      </p>,
    );
  });
}
