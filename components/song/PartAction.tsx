import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/layout';

/** A button at the foot of a `PartCard`. They share the width, and wrap when it runs out. */
export function PartAction(props: ComponentProps<typeof Button>): ReactNode {
  return <Button kind="tinted" size="compact" style={styles.action} {...props} />;
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: 140, paddingHorizontal: spacing.row },
});
