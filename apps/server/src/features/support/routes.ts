import { supportEndpoints } from '@halaqa/contract';
import { defineRoute } from '../../http/route';
import type { Feature } from '../feature';
import { mailTicketJob } from './ticket-mail';
import { createTicket } from './tickets';

export const supportFeature: Feature = {
  jobs: [mailTicketJob],
  routes: [
    defineRoute(supportEndpoints.createTicket, (context, { caller, body }) =>
      createTicket(context, caller.id, body)
    ),
  ],
};
