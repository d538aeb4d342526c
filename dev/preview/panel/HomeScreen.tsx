import type { ReactElement } from 'react';

import type { BrowserPlatform } from '../../browser';

/** Covers the app while it is in the background, and shows the notification tray. */
export function HomeScreen({ platform }: { platform: BrowserPlatform }): ReactElement {
  const { lifecycle, notifications } = platform;

  function tapNotification(groupId: string): void {
    lifecycle.setForeground(true);
    notifications.tapNotification(groupId);
  }

  return (
    <div className="home-screen">
      {notifications.displayed.map(({ groupId, body }) => (
        <button key={groupId} className="row card" onClick={() => tapNotification(groupId)}>
          <img src="/preview/icon.svg" alt="" width={38} height={38} />
          <div>
            <strong>Porchlight</strong>
            {body}
          </div>
        </button>
      ))}
      <button className="launcher" onClick={() => lifecycle.setForeground(true)}>
        <img src="/preview/icon.svg" alt="" width={60} height={60} />
        Porchlight
      </button>
    </div>
  );
}
