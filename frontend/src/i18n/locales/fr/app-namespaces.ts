import home from './home.json';
import onboarding from './onboarding.json';
import languages from './languages.json';
import typing from './typing.json';
import shortcuts from './shortcuts.json';
import privacy from './privacy.json';
import themes from './themes.json';
import market from './market.json';
import avatar from './avatar.json';
import account from './account.json';
import help from './help.json';
import moderation from './moderation.json';
import licences from './licences.json';
import { keyboardNamespaces } from './keyboard-namespaces';

export const appNamespaces = {
  ...keyboardNamespaces,
  home,
  onboarding,
  languages,
  typing,
  shortcuts,
  privacy,
  themes,
  market,
  avatar,
  account,
  help,
  moderation,
  licences,
};
