import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { COVER_GRADIENTS } from '@/constants/theme';
import { CaptureIdeaButton } from '@/features/ideas';
import { ProjectCover } from '@/features/project';

const [FRONT_GRADIENT, LEFT_GRADIENT, RIGHT_GRADIENT] = COVER_GRADIENTS;

function CoverIllustration(): ReactElement {
  return (
    <View style={styles.covers}>
      <ProjectCover
        projectId="left"
        size={84}
        gradient={LEFT_GRADIENT}
        style={styles.left}
      />
      <ProjectCover
        projectId="front"
        size={104}
        gradient={FRONT_GRADIENT}
        style={styles.front}
      />
      <ProjectCover
        projectId="right"
        size={84}
        gradient={RIGHT_GRADIENT}
        style={styles.right}
      />
    </View>
  );
}

export function EmptyCatalog({
  onCreateProject,
}: {
  onCreateProject: () => void;
}): ReactElement {
  const { t } = useTranslation('catalog');
  return (
    <EmptyState
      illustration={<CoverIllustration />}
      title={t('empty.title')}
      message={t('empty.message')}
    >
      <Button label={t('create.project')} icon={Plus} onPress={onCreateProject} />
      <CaptureIdeaButton variant="secondary" />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', alignItems: 'flex-end' },
  front: { zIndex: 1, marginHorizontal: -18 },
  left: { marginBottom: 4, opacity: 0.55, transform: [{ rotate: '-12deg' }] },
  right: { marginBottom: 4, opacity: 0.55, transform: [{ rotate: '12deg' }] },
});
