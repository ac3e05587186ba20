import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';

type TileProps = {
  icon: IconName;
  title: string;
  href: Href;
  isWide: boolean;
  children: ReactNode;
};

/** The horizontal space that a tile's padding and border take. */
export const TILE_INSET = 2 * (SPACING.lg + 1);

export function Tile({ icon, title, href, isWide, children }: TileProps): ReactNode {
  return (
    <Card onPress={() => router.navigate(href)} style={[styles.tile, isWide && styles.wideTile]}>
      <View style={styles.header}>
        <Icon name={icon} tone="accent" size={18} />
        <AppText variant="label" tone="quiet" style={styles.title}>
          {title}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: 2, paddingVertical: SPACING.md },
  wideTile: { flexBasis: '100%' },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: SPACING.xs },
  title: { flexShrink: 1 },
});
