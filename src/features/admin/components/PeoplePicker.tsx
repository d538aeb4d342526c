import { type ReactElement, useState } from 'react';

import type { User } from '@shared/api';
import { Avatar, CardList, OptionRow } from '@shared/components';
import { formatContact } from '@shared/forms';

import { filterByText, toggleItem } from '../services/directory';
import { NameFilter, NoMatches } from './NameFilter';

interface PeoplePickerProps {
  title?: string;
  users: User[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function PeoplePicker({
  title,
  users,
  selectedIds,
  onChange,
}: PeoplePickerProps): ReactElement {
  const [filterText, setFilterText] = useState('');
  const rows = filterByText(users, filterText, user => user.displayName).map(user => ({
    key: user.id,
    content: (
      <OptionRow
        role="checkbox"
        title={user.displayName}
        subtitle={formatContact(user.contact)}
        subtitleLineCount={1}
        leading={<Avatar id={user.id} name={user.displayName} />}
        isSelected={selectedIds.includes(user.id)}
        onPress={() => onChange(toggleItem(selectedIds, user.id))}
      />
    ),
  }));
  return (
    <>
      <NameFilter itemCount={users.length} value={filterText} onChange={setFilterText} />
      <CardList
        sections={[{ key: 'people', title, rows }]}
        emptyState={users.length > 0 ? <NoMatches /> : null}
      />
    </>
  );
}
