import type { ReactElement } from 'react';

import { DevApi, findSignInCode } from '../../api/DevApi';
import { CopyButton, Row, Section } from './PanelParts';
import { usePolledValue } from './usePolledValue';

const api = new DevApi(window.location.origin);
const visibleMessageCount = 3;

/** The newest mail and text messages that the dev server's stand-ins received. */
export function Inbox(): ReactElement {
  const messages = usePolledValue(() => api.readInbox(), 1000) ?? [];
  const rows = messages.slice(-visibleMessageCount).map(({ contact, body }, index) => {
    const code = findSignInCode(body);
    return (
      <Row key={index} title={contact} detail={body.replace(/\s+/g, ' ')}>
        {code && <CopyButton text={code} />}
      </Row>
    );
  });
  return (
    <Section title="Inbox">
      {rows.length > 0 ? (
        rows.reverse()
      ) : (
        <p className="row secondary">Sign-in codes arrive here.</p>
      )}
    </Section>
  );
}
