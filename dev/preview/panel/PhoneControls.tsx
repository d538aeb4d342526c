import type { ReactElement } from 'react';

import type { BrowserPlatform } from '../../browser';
import { Row, Section, Toggle } from './PanelParts';

const places = {
  Paris: { latitude: 48.8566, longitude: 2.3522 },
  Lisbon: { latitude: 38.7223, longitude: -9.1393 },
};

export function PhoneControls({ platform }: { platform: BrowserPlatform }): ReactElement {
  const { network, lifecycle, location, links, shareSheet } = platform;
  const sharedText = shareSheet.sharedTexts.at(-1);
  const openedUrl = links.openedUrls.at(-1);
  return (
    <Section title="This phone">
      <Toggle
        label="Airplane mode"
        isOn={!network.isOnline}
        onChange={isOn => network.setOnline(!isOn)}
      />
      <Toggle
        label="App in the background"
        isOn={!lifecycle.isForeground()}
        onChange={isOn => lifecycle.setForeground(!isOn)}
      />
      <Toggle
        label="Travel from Paris to Lisbon"
        isOn={location.coordinates === places.Lisbon}
        onChange={isOn => (location.coordinates = isOn ? places.Lisbon : places.Paris)}
      />
      <form className="row" action={form => links.receiveUrl(String(form.get('url')))}>
        <input
          type="text"
          name="url"
          aria-label="Link"
          placeholder="porchlight://join?…"
          required
        />
        <button className="pill">Open link</button>
      </form>
      {sharedText && <Row title="Shared by the app" detail={sharedText} />}
      {openedUrl && <Row title="Opened by the app" detail={openedUrl} />}
    </Section>
  );
}
