import type { ReceiptVerifier } from '../../server/src/platform/receiptVerifier';

const RECEIPT_PATTERN = /^dev:(\w+):([\w-]+)$/;

/** Accepts the receipts of the instant store: `dev:<productId>:<transactionId>`. */
export const devReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [, productId, transactionId] = RECEIPT_PATTERN.exec(receipt) ?? [];
    return productId && transactionId
      ? { productId, transactionId }
      : undefined;
  },
};
