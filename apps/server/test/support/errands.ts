import { randomUUID } from 'node:crypto';
import { KM_PER_DEGREE } from '@errand/domain';

/** Two places of the demo area, 6.0 route km apart. */
export const MARKET = { address: '12 Market Rd, Sample Town', placeId: 'local-0001', lat: 12.97, lng: 77.59 };
export const LAKE = { address: '6 Lake View Rd, Sample Town', lat: 13.0115, lng: 77.59 };

export const kmFromMarket = (km: number) => ({ lat: MARKET.lat - km / KM_PER_DEGREE, lng: MARKET.lng });

/** The usual task: 117 rupees, of which 49 is the base fee and 111 the payout. */
export function draftInput(overrides = {}) {
  return {
    taskId: randomUUID(),
    category: 'shopping',
    description: 'Buy two kilos of mangoes and bring them home.',
    stops: [MARKET, LAKE],
    estimatedMinutes: 45,
    ...overrides,
  };
}

/** Takes an order through the local provider's screen, and gives the task as it then stands. */
export async function confirm(customer, { task, paymentId }, outcome = 'capture', delaySeconds?: number) {
  const { orderId } = task.forCustomer.payments.find(({ id }) => id === paymentId);
  await customer.api.confirmLocalOrder({ orderId, outcome, delaySeconds });
  return customer.api.checkPayment({ taskId: task.id, paymentId });
}

export const checkout = (customer, task) =>
  customer.api.payBooking({ taskId: task.id, totalMinor: task.forCustomer.quote.total });

/** Shortcuts to each stage of an errand, all through the public API. */
export function errands(catchUp: () => Promise<void>) {
  async function book(customer, overrides = {}) {
    const task = await confirm(customer, await checkout(customer, await customer.api.saveDraft(draftInput(overrides))));
    await catchUp();
    return task;
  }

  /** Books, and has `partner`, who must be the nearest online, take it as far as `status`. Gives the customer's view. */
  async function bookUntil(status, customer, partner, overrides = {}) {
    const { id: taskId } = await book(customer, overrides);
    const view = () => customer.api.getTask({ taskId });
    const steps = {
      assigned: () => partner.api.acceptOffer({ taskId }),
      en_route: () => partner.api.setOff({ taskId }),
      on_task: () => partner.api.arriveAtStop({ taskId, stopIndex: 0 }),
      completed: async () => partner.api.completeTask({ taskId, code: (await view()).forCustomer.completionCode }),
    };
    for (const [reached, step] of Object.entries(steps)) {
      await step();
      if (reached === status) break;
    }
    return view();
  }

  return { book, bookUntil };
}
