const PREFIX = 'reply:';

/** A ticket has one reply in the making. The ticket's own id belongs to its first message's draft. */
export const replyDraftId = (ticketId: string): string => `${PREFIX}${ticketId}`;

export const ticketIdOf = (draftId: string): string => draftId.slice(PREFIX.length);
