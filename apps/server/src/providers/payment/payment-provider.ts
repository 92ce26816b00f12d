export type OrderStatus =
  /** The customer has not confirmed it. */
  | { state: 'created' }
  /** Confirmed, with the bank's answer still to come. */
  | { state: 'pending' }
  /** Final. Every order that is never paid must end here. */
  | { state: 'failed' }
  | { state: 'captured'; paymentId: string };

/** Called outside transactions. Any call may fail after taking effect, so each is repeated with the same key. */
export interface PaymentProvider {
  createOrder(
    taskId: string,
    amountMinor: number,
    currency: string,
    idempotencyKey: string,
  ): Promise<{ orderId: string }>;
  getStatus(orderId: string): Promise<OrderStatus>;
  refund(paymentId: string, amountMinor: number, idempotencyKey: string): Promise<{ refundId: string }>;
}
