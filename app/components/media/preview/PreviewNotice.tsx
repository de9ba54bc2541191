import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/src/components/states/Notice';
import { SPACING } from '@/src/constants/theme';

/** A `Notice` with the screen's margins, placed above a `DocumentPreview`. */
export function PreviewNotice(props: ComponentProps<typeof Notice>): ReactElement {
  return (
    <View style={styles.container}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
