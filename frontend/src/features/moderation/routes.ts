import { ModerationScreen } from './moderation-screen';
import { SupportTicketScreen } from './support-ticket-screen';

export const moderationScreens = {
  Moderation: { screen: ModerationScreen, linking: 'moderation' },
  SupportTicket: { screen: SupportTicketScreen },
};
