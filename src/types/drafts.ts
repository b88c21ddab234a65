export type DraftKind = 'note' | 'ticket' | 'reply';

/** What someone has typed and the server does not have yet. It is stored on the device. */
export interface Draft {
  id: string;
  kind: DraftKind;
  /** Names it in a list, even once what it was about is gone. */
  title: string;
  /** The form's own values. */
  values: unknown;
  /** Set while it waits to be sent. */
  outgoing?: { params?: unknown; body: unknown };
  /** Why the server would not take it. */
  refusal?: string;
}
