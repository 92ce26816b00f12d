export type IdentifierKind = 'phone' | 'email';

/** A phone number in E.164, or an e-mail address in lower case. */
export interface Identifier {
  kind: IdentifierKind;
  value: string;
}

export interface CodeSender {
  kinds: IdentifierKind[];
  /** `showOnScreen` is for the demo, which sends nothing. */
  send(to: Identifier, code: string): Promise<{ showOnScreen: boolean }>;
}
