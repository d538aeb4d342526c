import axios from 'axios';
import type { ReactElement } from 'react';

import { pendingInvitee, testLogins } from '../../testLogins';
import { CopyButton, Row, Section } from './PanelParts';
import { usePolledValue } from './usePolledValue';

const roleNames = { admin: 'Administrator', member: 'Member' };

async function fetchInvitationCode(): Promise<string | null> {
  return (await axios.get<{ code: string | null }>('/preview/invitation')).data.code;
}

export function TestLogins({ onLaunch }: { onLaunch: (search: string) => void }): ReactElement {
  const invitationCode = usePolledValue(fetchInvitationCode, 5000);
  return (
    <Section title="Test logins">
      {Object.entries(testLogins).map(([key, { displayName, contact, role }]) => (
        <Row key={key} title={displayName} detail={`${roleNames[role]}\n${contact}`}>
          <a className="pill" href={`/?login=${key}`} target="_blank" rel="noopener">
            New tab
          </a>
          <button
            className="pill primary"
            aria-label={`Sign in as ${displayName}`}
            onClick={() => onLaunch(`?login=${key}`)}
          >
            Sign in
          </button>
        </Row>
      ))}
      {invitationCode && (
        <Row
          title={pendingInvitee.displayName}
          detail={`Invited, not joined yet\n${pendingInvitee.contact}`}
        >
          <CopyButton text={invitationCode} />
        </Row>
      )}
    </Section>
  );
}
