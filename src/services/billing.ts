export interface StoreProduct {
  /** An id from the server's catalogue, which decides how many credits it gives. */
  productId: string;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
}

export interface Purchase {
  productId: string;
  /** Opaque to the app. The server verifies it. */
  receipt: string;
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'refused' | 'cancelled' };

export interface Billing {
  listProducts(): Promise<StoreProduct[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** The store account's purchases. It may repeat delivered ones, which the server ignores. */
  restore(): Promise<Purchase[]>;
}
