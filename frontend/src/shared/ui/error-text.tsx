import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/use-announcement';

import { AppText } from './app-text';

type ErrorTextProps = { message: string; style?: StyleProp<TextStyle> };

/** An error beside its field or row, which screen readers announce. */
export function ErrorText({ message, style }: ErrorTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <AppText role="alert" variant="small" color="danger" style={style}>
      {message}
    </AppText>
  );
}
