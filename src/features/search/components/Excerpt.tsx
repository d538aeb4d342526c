import { memo, type ReactElement } from 'react';

import { Icon, type IconName, Text } from '@shared/components';

import { createExcerpt } from '../services/highlight';

interface ExcerptProps {
  text: string;
  query: string;
  icon?: IconName;
}

/** Two lines of `text` around its first match, with every match highlighted. */
export const Excerpt = memo(function Excerpt({ text, query, icon }: ExcerptProps): ReactElement {
  return (
    <Text color="textSecondary" numberOfLines={2}>
      {icon && (
        <>
          <Icon name={icon} size={15} color="textSecondary" />{' '}
        </>
      )}
      {createExcerpt(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} variant="bodyStrong" color="primary" className="bg-primary-tint">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
});
