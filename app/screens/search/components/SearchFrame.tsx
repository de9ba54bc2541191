import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField, type SearchFieldProps } from '@/src/components/SearchField';
import { SPACING } from '@/src/constants/theme';

interface SearchFrameProps extends SearchFieldProps {
  title: string;
  children: ReactNode;
}

/** A screen whose search field stays in the header, and keeps the focus while results change. */
export function SearchFrame({ title, children, ...fieldProps }: SearchFrameProps): ReactElement {
  return (
    <Screen
      title={title}
      headerContent={
        <View style={styles.field}>
          <SearchField {...fieldProps} autoFocus={fieldProps.value === ''} />
        </View>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: SPACING.xs } });
