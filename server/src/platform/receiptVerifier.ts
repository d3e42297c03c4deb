export interface VerifiedReceipt {
  productId: string;
  /** The store's id of the payment. Every receipt for one payment has the same id. */
  transactionId: string;
}

export interface ReceiptVerifier {
  /** Resolves to undefined when the store does not confirm `receipt`. */
  verifyReceipt(receipt: string): Promise<VerifiedReceipt | undefined>;
}
