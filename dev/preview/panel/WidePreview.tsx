import { useReducer, useRef, type ReactElement } from 'react';

import { HomeScreen } from './HomeScreen';
import { Inbox } from './Inbox';
import { PhoneControls } from './PhoneControls';
import { TestLogins } from './TestLogins';
import { usePolledValue } from './usePolledValue';

/** The app at phone size beside the panel. The frame gives the app a phone's window dimensions. */
export function WidePreview({ initialSearch }: { initialSearch: string }): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The stand-ins are mutable, so each poll returns a new object and causes a render.
  const { platform } =
    usePolledValue(async () => ({ platform: frameRef.current?.contentWindow?.platform }), 250) ??
    {};
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  return (
    <div className="wide-preview" onChange={renderAgain}>
      <link rel="stylesheet" href="/preview/panel.css" precedence="default" />
      <main className="phone">
        <iframe ref={frameRef} title="Porchlight" src={`/${initialSearch}`} />
        {platform && !platform.lifecycle.isForeground() && <HomeScreen platform={platform} />}
      </main>
      <aside className="panel">
        <header>
          <h1>Porchlight preview</h1>
          <p className="secondary">Each tab is one phone. Open a second one to chat.</p>
        </header>
        <TestLogins onLaunch={search => frameRef.current?.setAttribute('src', `/${search}`)} />
        <Inbox />
        {platform && <PhoneControls platform={platform} />}
      </aside>
    </div>
  );
}
