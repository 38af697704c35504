import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';

import { TestField } from '@/features/home/test-field';
import { useContentLayout } from '@/shared/hooks/use-content-layout';
import { Button } from '@/shared/ui/button';
import { EmptyState } from '@/shared/ui/empty-state';
import { ListCell } from '@/shared/ui/list-cell';
import { ListRow } from '@/shared/ui/list-row';
import { useHasTwoPanes } from '@/shared/ui/panes';
import { Screen } from '@/shared/ui/screen';
import { StackHeader } from '@/shared/ui/screen-header';
import { SegmentedControl } from '@/shared/ui/segmented-control';
import { isolateDirection } from '@/shared/ui/text-direction';
import { SPACING } from '@/shared/ui/tokens';
import { usePersistedState } from '@/storage/stores/store-hooks';

import { CustomKeysPreview } from './custom-keys-preview';
import { FifthRowNotice } from './fifth-row-notice';
import type { SavedTextKind } from './saved-text-edits';
import { SAVED_TEXTS_STORE } from './saved-texts-store';

const KINDS = {
  shortcuts: { editor: 'ShortcutEditor', icon: 'flash-outline', tint: 'amber' },
  snippets: { editor: 'SnippetEditor', icon: 'text-box-outline', tint: 'teal' },
  customKeys: { editor: 'CustomKeyEditor', icon: 'keyboard-variant', tint: 'violet' },
} as const;

type Row = { id: number; title: string; subtitle?: string };

export function ShortcutsScreen(): ReactElement {
  const { t } = useTranslation('shortcuts');
  const navigation = useNavigation();
  const { shortcuts, snippets, customKeys } = usePersistedState(SAVED_TEXTS_STORE);
  const [kind, setKind] = useState<SavedTextKind>('shortcuts');
  const { editor, icon, tint } = KINDS[kind];
  const hasTwoPanes = useHasTwoPanes();
  const { isShort } = useContentLayout();

  const rowsByKind: Record<SavedTextKind, Row[]> = {
    shortcuts: shortcuts.map(({ id, trigger, expansion }) => ({
      id,
      title: trigger,
      subtitle: isolateDirection(expansion),
    })),
    snippets: snippets.map(({ id, text }) => ({ id, title: text })),
    customKeys: customKeys.map(({ id, label, output, keyId }) => ({
      id,
      title: label,
      subtitle: `${keyId ? t('customKeys.holdKey', { key: keyId }) : t('customKeys.slots.fifthRow')} · ${isolateDirection(output)}`,
    })),
  };
  const rows = rowsByKind[kind];

  const addButton = (
    <Button
      label={t(`${kind}.add`)}
      icon="plus"
      isCompact={isShort}
      onPress={() => navigation.navigate(editor, {})}
    />
  );
  const header = (
    <>
      <StackHeader title={t('title')} actions={isShort && addButton} />
      <SegmentedControl
        options={(Object.keys(KINDS) as SavedTextKind[]).map((value) => ({
          value,
          label: t(`${value}.tab`),
        }))}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  const explanation = (
    <EmptyState icon={icon} tint={tint} title={t(`${kind}.emptyTitle`)} message={t(`${kind}.emptyMessage`)} />
  );
  const hasRows = rows.length > 0;
  const keysPreview = kind === 'customKeys' && (
    <View style={styles.keysPreview}>
      <CustomKeysPreview customKeys={customKeys} />
      {customKeys.some(({ slot }) => slot === 'fifthRow') && <FifthRowNotice />}
    </View>
  );

  return (
    <Screen isScrollable={false} width="wide" header={header} footer={!isShort && addButton}>
      <View style={styles.panes}>
        {hasRows && hasTwoPanes && (
          <ScrollView keyboardShouldPersistTaps="handled" style={styles.pane}>
            <TestField />
            {keysPreview || explanation}
          </ScrollView>
        )}
        <FlatList
          key={kind}
          data={rows}
          keyExtractor={({ id }) => String(id)}
          keyboardShouldPersistTaps="handled"
          style={styles.pane}
          ListHeaderComponent={hasRows && !hasTwoPanes ? <TestField /> : null}
          ListHeaderComponentStyle={styles.listHeader}
          ListFooterComponent={(hasRows && !hasTwoPanes && keysPreview) || null}
          ListEmptyComponent={explanation}
          contentContainerStyle={hasRows ? styles.list : styles.emptyList}
          renderItem={({ item: { id, title, subtitle }, index }) => (
            <ListCell index={index} itemCount={rows.length}>
              <ListRow
                title={isolateDirection(title)}
                subtitle={subtitle}
                icon={icon}
                tint={tint}
                maxLineCount={2}
                onPress={() => navigation.navigate(editor, { id })}
              />
            </ListCell>
          )}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: SPACING.xl },
  pane: { flex: 1 },
  keysPreview: { gap: SPACING.sm, marginTop: SPACING.md },
  listHeader: { marginBottom: SPACING.md },
  list: { paddingBottom: SPACING.md },
  emptyList: { flexGrow: 1, justifyContent: 'center' },
});
