import { HeaderHeightContext } from '@react-navigation/elements';
import { useState, type ReactElement } from 'react';
import { FlatList, Modal } from 'react-native';
import {
  AppText,
  Box,
  EmptyNotice,
  Icon,
  IconButton,
  ItemRow,
  Page,
  PAGE_COLUMN,
  TextBox,
  type Option,
} from '../../components';
import { ThemeScope } from '../../theme';

interface Props {
  label: string;
  options: readonly Option<string>[];
  value: string;
  onChange: (value: string) => void;
  error?: string;
  /** Shown in place of a value that no option names yet. */
  unnamed?: string;
}

const withoutAccents = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

function SearchPage({
  label,
  options,
  value,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const [typed, setTyped] = useState('');
  const wanted = withoutAccents(typed.trim());
  const matches = options
    .filter((option) =>
      withoutAccents(`${option.label} ${option.subtitle ?? ''} ${option.value}`).includes(wanted),
    )
    .sort((a, b) => Number(b.value === value) - Number(a.value === value));
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <ThemeScope>
        <HeaderHeightContext value={0}>
          <Page scroll={false}>
            <Box className={`${PAGE_COLUMN} gap-1 px-4 py-2`}>
              <Box className="flex-row items-center">
                <AppText role="heading" aria-level={2} variant="heading" className="flex-1">
                  {label}
                </AppText>
                <IconButton icon="close" label="Close" kind="disc" onPress={onClose} />
              </Box>
              <TextBox look="boxed" label="Search" autoCorrect={false} value={typed} onChange={setTyped} />
            </Box>
            <FlatList
              data={matches}
              keyExtractor={(option) => option.value}
              initialNumToRender={14}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerClassName={`${PAGE_COLUMN} pb-10`}
              ListEmptyComponent={
                <EmptyNotice icon="search-outline" title="Nothing matches" message="Try another spelling." />
              }
              renderItem={({ item }) => (
                <ItemRow
                  title={item.label}
                  subtitle={item.subtitle}
                  trailing={item.value === value && <Icon name="checkmark" tone="accent" />}
                  onPress={() => {
                    onClose();
                    onChange(item.value);
                  }}
                />
              )}
            />
          </Page>
        </HeaderHeightContext>
      </ThemeScope>
    </Modal>
  );
}

/** A choice among too many options for a sheet. */
export function SearchRow(props: Props): ReactElement {
  const { label, options, value, error, unnamed } = props;
  const [open, setOpen] = useState(false);
  return (
    <>
      <ItemRow
        title={label}
        value={options.find((option) => option.value === value)?.label ?? unnamed ?? (value || 'Choose')}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && <SearchPage {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
