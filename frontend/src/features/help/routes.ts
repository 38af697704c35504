import { HelpScreen } from './help-screen';
import { SupportFormScreen } from './support-form-screen';
import { SupportRequestsScreen } from './support-requests-screen';

export const helpScreens = {
  Help: { screen: HelpScreen, linking: 'help' },
  SupportForm: { screen: SupportFormScreen, linking: 'help/contact' },
  SupportRequests: { screen: SupportRequestsScreen, linking: 'help/requests' },
};
