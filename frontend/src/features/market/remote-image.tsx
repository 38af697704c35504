import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '@/api/api-client';
import { useBackendConnection } from '@/api/api-hooks';
import { useAppServices } from '@/services/services-context';
import { Icon } from '@/shared/ui/icon';
import { RADIUS } from '@/shared/ui/tokens';
import { useColors } from '@/shared/ui/use-colors';

export const PREVIEW_ASPECT_RATIO = 5 / 3;

type RemoteImageProps = {
  path: string;
  aspectRatio?: number;
  /** Sends the session's token and keeps the image off the disk. */
  isPrivate?: boolean;
};

/** A decorative image from the API, with a placeholder while it loads or if it fails. */
export function RemoteImage({
  path,
  aspectRatio = PREVIEW_ASPECT_RATIO,
  isPrivate = false,
}: RemoteImageProps): ReactElement {
  const { apiBaseUrl, network } = useAppServices();
  const { sessions } = useBackendConnection();
  const colors = useColors();
  const [hasFailed, setHasFailed] = useState(false);
  const token = isPrivate ? sessions.getSession()?.token : undefined;
  const source = useMemo(
    () => ({
      uri: resolveApiUrl(apiBaseUrl, path),
      headers: token ? { authorization: `Bearer ${token}` } : undefined,
    }),
    [apiBaseUrl, path, token],
  );
  // Mounting the image again repeats its request.
  useEffect(
    () => (hasFailed ? network.subscribe((isOnline) => setHasFailed(!isOnline)) : undefined),
    [hasFailed, network],
  );

  return (
    <View aria-hidden style={[styles.frame, { aspectRatio, backgroundColor: colors.surfaceMuted }]}>
      {hasFailed ? (
        <Icon name="image-off-outline" color={colors.control} size={28} />
      ) : (
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy={isPrivate ? 'memory' : 'memory-disk'}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: RADIUS.small,
    justifyContent: 'center',
    overflow: 'hidden',
    width: '100%',
  },
});
