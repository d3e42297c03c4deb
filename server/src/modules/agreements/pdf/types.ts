import type {
  AgreementEvent,
  FieldBox,
  Size,
  Stroke,
} from '@worksprig/core/agreements';

/** What is drawn in a field. `script` is a typed signature. */
export type Mark =
  | { type: 'strokes'; strokes: Stroke[] }
  | { type: 'script' | 'text'; text: string }
  | { type: 'check' };

export interface Stamp {
  pageIndex: number;
  box: FieldBox;
  mark: Mark;
}

export type Matrix = [number, number, number, number, number, number];

/** An upright area of `width` by `height` points. `matrix` maps it, from its bottom left, to the page's user space. */
export interface Placement extends Size {
  matrix: Matrix;
}

export interface PlacedMark extends Placement {
  pageIndex: number;
  mark: Mark;
}

export interface Seal {
  /** A PKCS #12 file. */
  certificate: Uint8Array;
  password: string;
}

export interface AuditedSigner {
  name: string;
  email: string;
  signedAt: string;
  ipAddress: string | null;
  userAgent: string;
  channel: 'link' | 'app';
  consentWording: string;
  mark: Mark;
}

export interface AuditTrail {
  agreementId: string;
  title: string;
  workspaceName: string;
  senderName: string;
  fileName: string;
  originalSha256: string;
  hasDigitalSignature: boolean;
  completedAt: string;
  verificationUrl: string;
  signers: AuditedSigner[];
  events: AgreementEvent[];
}
