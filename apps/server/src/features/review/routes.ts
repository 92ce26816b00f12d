import { type Route, taskCommand } from '../../transport/route';
import { approveBooking, approveRequest, rejectBooking, rejectRequest } from './review';

export const reviewRoutes: Route[] = [
  taskCommand('approveRequest', approveRequest),
  taskCommand('rejectRequest', (change, { reason }) => rejectRequest(change, reason)),
  taskCommand('approveBooking', approveBooking),
  taskCommand('rejectBooking', (change, { reason }) => rejectBooking(change, reason)),
];
