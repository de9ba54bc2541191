import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/src/components/screen/Screen';
import { SearchField } from '@/src/components/SearchField';
import { SPACING } from '@/src/constants/theme';

interface SearchFrameProps {
  title: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  children: ReactNode;
}

/** A screen whose search field stays in the header, and keeps the focus while results change. */
export function SearchFrame({
  title,
  placeholder,
  text,
  onChangeText,
  children,
}: SearchFrameProps): ReactElement {
  return (
    <Screen
      title={title}
      headerContent={
        <View style={styles.field}>
          <SearchField
            autoFocus={text === ''}
            value={text}
            onChange={onChangeText}
            placeholder={placeholder}
          />
        </View>
      }
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ field: { paddingTop: SPACING.xs } });
