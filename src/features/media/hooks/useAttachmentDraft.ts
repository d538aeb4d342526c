import { useEffect, useRef, useState } from 'react';

import type { Attachment } from '@shared/outbox';
import { useServices } from '@shared/services';
import { countCodePoints, MAX_TEXT_LENGTH } from '@shared/utils/textLength';

import { deleteAttachments } from '../services/pickAttachments';

export interface AttachmentDraft {
  attachments: Attachment[];
  caption: string;
  isCaptionChanged: boolean;
  isCaptionTooLong: boolean;
  isViewOnce: boolean;
  isSent: boolean;
  setCaption(caption: string): void;
  toggleViewOnce(): void;
  removeAttachment(attachment: Attachment): void;
  sendAttachments(): void;
}

/** Owns the files of `picked`: on unmount it deletes those that the outbox has not taken. */
export function useAttachmentDraft(groupId: string, picked: Attachment[]): AttachmentDraft {
  const { drafts, outbox, platform } = useServices();
  const [attachments, setAttachments] = useState(picked);
  // Text that is already in the composer becomes the caption.
  const [initialCaption] = useState(() => drafts.getDraft(groupId).text);
  const [caption, setCaption] = useState(initialCaption);
  const [isViewOnce, setIsViewOnce] = useState(false);
  const [isSent, setIsSent] = useState(false);
  const enqueuedRef = useRef(new Set<Attachment>());

  useEffect(() => {
    const enqueued = enqueuedRef.current;
    return () => {
      const unsent = picked.filter(attachment => !enqueued.has(attachment));
      deleteAttachments(platform.files, unsent);
    };
  }, [picked, platform]);

  /** Each attachment is one message: the first has the quote, and the last the caption. */
  function sendAttachments(): void {
    if (enqueuedRef.current.size > 0) return;
    const { replyTo } = drafts.getDraft(groupId);
    attachments.forEach((attachment, index) => {
      enqueuedRef.current.add(attachment);
      outbox.enqueueMessage({
        groupId,
        attachment,
        viewOnce: isViewOnce,
        replyTo: index === 0 ? replyTo : null,
        text: index === attachments.length - 1 ? caption.trim() : null,
      });
    });
    drafts.clearDraft(groupId);
    setIsSent(true);
  }

  return {
    attachments,
    caption,
    isCaptionChanged: caption !== initialCaption,
    isCaptionTooLong: countCodePoints(caption.trim()) > MAX_TEXT_LENGTH,
    isViewOnce,
    isSent,
    setCaption,
    toggleViewOnce: () => setIsViewOnce(!isViewOnce),
    removeAttachment: removed => setAttachments(attachments.filter(other => other !== removed)),
    sendAttachments,
  };
}
