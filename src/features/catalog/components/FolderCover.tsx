import FolderIcon from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';

export function FolderCover(): ReactElement {
  return (
    <View style={styles.cover}>
      <FolderIcon size={24} color={COLORS.textSecondary} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLORS.border,
    borderRadius: RADII.cover,
    backgroundColor: COLORS.sheet,
  },
});
