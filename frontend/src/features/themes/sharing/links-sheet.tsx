import { findLinkedThemeId } from '@keyloom/contracts/market';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from '@/api/query-error-state';
import { Button } from '@/shared/ui/button';
import { ListGroup } from '@/shared/ui/list-group';
import { ListRow } from '@/shared/ui/list-row';
import { Sheet } from '@/shared/ui/sheet';
import { TextField } from '@/shared/ui/text-field';

import { useThemeLinks } from './use-theme-links';

/** Opens a pasted link, and lists the links that were made on this phone. */
export function LinksSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('themes');
  const navigation = useNavigation();
  const { links, revocation } = useThemeLinks();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const linkedId = findLinkedThemeId(text);

  function openTheme(remoteId: string): void {
    onClose();
    navigation.navigate('ThemeDetail', { remoteId });
  }

  function submitLink(): void {
    setIsSubmitted(true);
    if (linkedId) openTheme(linkedId);
  }

  return (
    <Sheet isVisible title={t('links.title')} onClose={onClose}>
      <TextField
        label={t('links.field')}
        icon="link-variant"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitLink}
        error={isSubmitted && !linkedId ? t('links.invalid') : undefined}
      />
      <Button label={t('links.open')} onPress={submitLink} />
      <RequestErrorBanner error={revocation.error} />
      {links.length > 0 && (
        <ListGroup title={t('links.own')} footer={t('links.ownFooter')}>
          {links.map((link) => (
            <ListRow
              key={link.remoteId}
              title={link.name}
              icon="link-variant"
              tint="violet"
              onPress={() => openTheme(link.remoteId)}
              trailing={
                <Button
                  label={t('links.revoke')}
                  accessibilityLabel={t('links.revokeNamed', { name: link.name })}
                  variant="danger"
                  isCompact
                  isLoading={revocation.isPending && revocation.variables === link}
                  onPress={() => revocation.mutate(link)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
